import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/shared/theme';
import { getHitSlop, PressableScale, Text } from '@/shared/ui';

import type { Message } from '../lib/message';
import { countReactions } from '../lib/reactions';

const CHIP_HEIGHT = 30;

type ReactionCountsProps = {
  reactions: Message['reactions'];
  ownReaction: string | undefined;
  onToggle: (emoji: string) => void;
};

/** Chips that overlap the lower edge of the bubble above them. */
export function ReactionCounts({ reactions, ownReaction, onToggle }: ReactionCountsProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const counts = countReactions(reactions);
  if (counts.length === 0) return null;
  return (
    <View style={styles.chips}>
      {counts.map(({ emoji, count }) => (
        <PressableScale
          key={emoji}
          role="checkbox"
          aria-checked={emoji === ownReaction}
          aria-label={t('bubble.reaction', { emoji, count })}
          hitSlop={getHitSlop(CHIP_HEIGHT)}
          pressedScale={0.9}
          style={[styles.chip, emoji === ownReaction && styles.ownChip]}
          onPress={() => onToggle(emoji)}
        >
          <Text variant="secondary">{emoji}</Text>
          <Text
            variant="caption"
            weight="bold"
            color={emoji === ownReaction ? 'onPrimary' : 'text'}
          >
            {count}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    marginTop: -7,
    paddingHorizontal: 10,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: CHIP_HEIGHT,
    paddingLeft: 6,
    paddingRight: 8,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.conversationBackground,
    backgroundColor: colors.surface,
  },
  ownChip: { backgroundColor: colors.primary },
}));
