import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useUserName } from '@/features/conversations';
import { UserAvatar } from '@/features/profile';
import type { Schemas } from '@/shared/api';
import { createThemedStyles, radii, useTheme } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

import { getDistinctAvatarTint } from '../../lib/palette';
import { getStageProgress } from '../../lib/reveal';
import { CountUp } from '../viewer/count-up';
import { Entrance } from '../viewer/entrance';
import { useSlide } from '../viewer/slide-context';

const CROWN_SIZE = 34;
/** The crown, the name and the gaps above the tallest bar. */
const LABELS_HEIGHT = 84;
/** Enough for the count and its unit. */
const MIN_BAR_HEIGHT = 92;
const MAX_BAR_HEIGHT = 380;
const MAX_FONT_SCALE = 1.2;

type PodiumColumnProps = {
  participant: Schemas['TopParticipant'];
  rank: number;
  largestCount: number;
  avatarSize: number;
  /** The height of the whole chart. */
  height: number;
};

export function PodiumColumn(props: PodiumColumnProps) {
  const { participant, rank, largestCount, avatarSize, height } = props;
  const { userId, count } = participant;
  const { t } = useTranslation('editions');
  const styles = useStyles();
  const { colors } = useTheme();
  const { reveal, palette } = useSlide();
  const firstName = useUserName(userId, 'first');
  const name = useUserName(userId, 'full');

  const isFirst = rank === 1;
  const textColor = isFirst ? 'onPrimary' : 'text';
  const maxBarHeight = Math.min(MAX_BAR_HEIGHT, height - avatarSize - LABELS_HEIGHT);
  const barHeight = Math.max(MIN_BAR_HEIGHT, (maxBarHeight * count) / largestCount);
  // The first rank rises last.
  const order = 7 - rank * 2;
  const growStyle = useAnimatedStyle(() => ({
    height: barHeight * getStageProgress(reveal.get(), order),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('participants.rank', { rank, name, messages: t('messageCount', { count }) })}
      style={styles.column}
    >
      {isFirst && (
        <Entrance effect="scale" order={order + 3}>
          <Icon icon={Crown} size={CROWN_SIZE} filled />
        </Entrance>
      )}
      <UserAvatar
        userId={userId}
        size={avatarSize}
        style={[styles.avatar, { backgroundColor: getDistinctAvatarTint(userId, palette) }]}
      />
      <Text
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {firstName}
      </Text>
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: isFirst ? colors.primary : palette.card },
          growStyle,
        ]}
      >
        <View style={styles.barLabels}>
          <CountUp
            value={count}
            order={order}
            variant={largestCount < 1000 ? 'display' : 'headline'}
            weight="black"
            color={textColor}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
          <Text variant="caption" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('units.messages', { count })}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center', gap: 6, minWidth: 0, maxWidth: 170 },
  avatar: { borderWidth: 3, borderColor: colors.ink },
  name: { maxWidth: '100%' },
  bar: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: radii.bubble },
  barLabels: { position: 'absolute', top: 16, right: 0, left: 0, alignItems: 'center' },
}));
