import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/ui';

import { getVoiceTime } from '../../lib/edition';
import { getTotalsHeadlineKey } from '../../lib/headlines';
import { MoodCluster } from '../charts/mood-cluster';
import { CountUp } from '../viewer/count-up';
import { Entrance } from '../viewer/entrance';
import { useSlide, type SlideProps } from '../viewer/slide-context';
import { FlexibleArea, SlideCard, SlideHeadline } from '../viewer/slide-parts';

export function TotalsSlide({ edition }: SlideProps) {
  const { t } = useTranslation('editions');
  const { messageCount, ownMessageCount, voiceCount } = edition;
  const { unit, count } = getVoiceTime(edition);
  const details =
    voiceCount > 0
      ? [
          { value: voiceCount, unit: t('units.voiceMessages', { count: voiceCount }) },
          { value: count, unit: t(`units.${unit}`, { count }) },
        ]
      : [
          { value: ownMessageCount, unit: t('units.sent') },
          { value: messageCount - ownMessageCount, unit: t('units.received') },
        ];

  return (
    <>
      <SlideHeadline>{t(getTotalsHeadlineKey(edition))}</SlideHeadline>
      <FlexibleArea minHeight={120}>
        {({ width, height }) => <MoodCluster edition={edition} size={Math.min(width, height)} />}
      </FlexibleArea>
      <Total
        value={messageCount}
        unit={t('units.messages', { count: messageCount })}
        order={2}
        isMain
      />
      <View style={styles.details}>
        {details.map((detail, index) => (
          <Total key={index} {...detail} order={4 + index} />
        ))}
      </View>
    </>
  );
}

type TotalProps = { value: number; unit: string; order: number; isMain?: boolean };

function Total({ value, unit, order, isMain = false }: TotalProps) {
  const { isCompact } = useSlide();
  const mainNumberStyle = isCompact ? styles.compactMainNumber : styles.mainNumber;
  const detailVariant = isCompact ? 'caption' : 'secondary';
  return (
    <Entrance order={order} style={!isMain && styles.detail}>
      <SlideCard
        accessible
        role="group"
        aria-label={`${value} ${unit}`}
        style={[styles.card, isCompact && styles.compactCard, isMain && styles.mainCard]}
      >
        <View style={styles.number}>
          <CountUp
            value={value}
            order={order + 1}
            variant={isCompact ? 'title' : 'display'}
            style={isMain && mainNumberStyle}
          />
        </View>
        <Text variant={isMain ? 'button' : detailVariant} weight="bold">
          {unit}
        </Text>
      </SlideCard>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', gap: 10 },
  detail: { flex: 1 },
  card: { flexGrow: 1 },
  compactCard: { paddingVertical: 12, paddingRight: 6, paddingLeft: 16, borderRadius: 24 },
  mainCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  number: { alignItems: 'flex-start' },
  mainNumber: { fontSize: 76, lineHeight: 84, letterSpacing: -3 },
  compactMainNumber: { fontSize: 52, lineHeight: 58, letterSpacing: -2 },
});
