import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmotionTag } from '@/features/emotions';

import { useWeekdayName } from '../../hooks/use-edition-text';
import { getDays } from '../../lib/edition';
import { getTimelineHeadline } from '../../lib/headlines';
import { getEmotionShares } from '../../lib/shares';
import { DayColumn } from '../charts/day-column';
import type { SlideProps } from '../viewer/slide-context';
import { EmptySlide, SlideCard, SlideHeadline } from '../viewer/slide-parts';

export function TimelineSlide({ edition }: SlideProps) {
  const { t } = useTranslation('editions');
  const getWeekdayName = useWeekdayName();
  const { key, date } = getTimelineHeadline(edition);
  const headline = t(key, { day: date ? getWeekdayName(date, 'long') : '' });

  if (edition.ownMessageCount === 0) {
    return (
      <EmptySlide emotion="calm" headline={headline} message={t('timeline.listeningMessage')} />
    );
  }
  return (
    <>
      <SlideHeadline>{headline}</SlideHeadline>
      <SlideCard style={styles.chart}>
        {getDays(edition).map((day, index) => (
          <DayColumn
            key={index}
            day={day}
            order={index}
            isHighlighted={day.date.getTime() === date?.getTime()}
          />
        ))}
      </SlideCard>
      <View aria-hidden style={styles.legend}>
        {getEmotionShares(edition.emotionShares).map(({ emotion }) => (
          <EmotionTag key={emotion} emotion={emotion} showNeutral />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexGrow: 1,
    minHeight: 240,
    paddingHorizontal: 12,
    paddingTop: 18,
    paddingBottom: 14,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
