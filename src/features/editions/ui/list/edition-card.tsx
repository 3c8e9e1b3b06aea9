import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, getEmotionTint, radii, useTheme } from '@/shared/theme';
import { Orb, OrbFace, PressableScale, Text } from '@/shared/ui';

import { useSharesText, useWeekDates } from '../../hooks/use-edition-text';
import { getVoiceTime, type Edition } from '../../lib/edition';
import { getMood, getWeekHeadlineKey } from '../../lib/headlines';
import { getEmotionShares } from '../../lib/shares';
import { ShareBar } from '../charts/share-bar';
import { cardStyles, useCardLayout } from './card-layout';

type EditionCardProps = { edition: Edition; onOpen: (edition: Edition) => void };

export const EditionCard = memo(function EditionCard({ edition, onOpen }: EditionCardProps) {
  const { t } = useTranslation('editions');
  const theme = useTheme();
  const styles = useStyles();
  const describeShares = useSharesText();
  const { isNarrow, orbSize } = useCardLayout();
  const dates = useWeekDates(edition);
  const mood = getMood(edition);
  const shares = getEmotionShares(edition.emotionShares);
  const headline = t(getWeekHeadlineKey(edition));

  const { unit, count } = getVoiceTime(edition);
  const totals = [t('messageCount', { count: edition.messageCount })];
  if (count > 0) totals.push(t(`voiceTime.${unit}`, { count }));
  const label = [dates, edition.isNew && t('new'), headline, ...totals, describeShares(shares)];

  return (
    <PressableScale
      aria-label={label.filter(Boolean).join(', ')}
      pressedScale={0.98}
      style={[cardStyles.card, { backgroundColor: getEmotionTint(mood, theme) }]}
      onPress={() => onOpen(edition)}
    >
      <View style={cardStyles.summary}>
        <View style={cardStyles.texts}>
          <View style={styles.dates}>
            <Text variant="secondary" weight="bold">
              {dates}
            </Text>
            {edition.isNew && (
              <View style={styles.newMark}>
                <Text variant="caption" weight="bold" color="onPrimary">
                  {t('new')}
                </Text>
              </View>
            )}
          </View>
          <Text variant="headline" weight="black" style={styles.headline}>
            {headline}
          </Text>
          <Text variant={isNarrow ? 'caption' : 'secondary'}>{totals.join(' · ')}</Text>
        </View>
        {edition.isNew ? (
          <Orb emotion={mood} size={orbSize} halo={false} />
        ) : (
          <OrbFace emotion={mood} size={orbSize} />
        )}
      </View>
      <ShareBar shares={shares} />
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  dates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, minHeight: 22 },
  newMark: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  headline: { letterSpacing: -0.9 },
}));
