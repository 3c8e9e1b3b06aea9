import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { UserAvatar, useUser } from '@/features/profile';
import { useAppNavigation } from '@/shared/navigation';
import { emotionColors, spacing } from '@/shared/theme';
import { getHitSlop, PressableScale } from '@/shared/ui';

import { useMessageContext } from './message-context';

const AVATAR_SIZE = 32;
const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + spacing.row;
const HIGHLIGHT_OPACITY = 0.35;
const HIGHLIGHT_MS = 1400;

export type RowPosition = {
  isOwn: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  isHighlighted: boolean;
};

type RowLayoutProps = {
  position: RowPosition;
  senderId: string;
  reactions?: ReactNode;
  children: ReactNode;
};

/** Aligns a bubble to its sender's side, with the avatar beside it and the reactions below. */
export function RowLayout({ position, senderId, reactions, children }: RowLayoutProps) {
  const { isOwn, isFirstInGroup, isLastInGroup, isHighlighted } = position;
  const hasAvatarColumn = useMessageContext().isGroup && !isOwn;
  return (
    <View
      style={[
        styles.row,
        isOwn ? styles.sent : styles.received,
        hasAvatarColumn && styles.withAvatar,
        isFirstInGroup && styles.first,
      ]}
    >
      {isHighlighted && <Highlight />}
      <View style={styles.line}>
        {hasAvatarColumn && (
          <View style={styles.avatarColumn}>
            {isLastInGroup && <SenderAvatar senderId={senderId} />}
          </View>
        )}
        {children}
      </View>
      <View style={[styles.line, hasAvatarColumn && styles.indented]}>{reactions}</View>
    </View>
  );
}

function SenderAvatar({ senderId }: { senderId: string }) {
  const { t } = useTranslation('messages');
  const navigation = useAppNavigation();
  const sender = useUser(senderId);
  const avatar = <UserAvatar userId={senderId} size={AVATAR_SIZE} />;
  if (!sender) return avatar;
  return (
    <PressableScale
      aria-label={t('bubble.profile', { name: sender.displayName })}
      hitSlop={getHitSlop(AVATAR_SIZE)}
      onPress={() => navigation.navigate('Person', { handle: sender.handle })}
    >
      {avatar}
    </PressableScale>
  );
}

function Highlight() {
  const opacity = useSharedValue(HIGHLIGHT_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    // Reduce Motion would skip the delay too, and the highlight would never show.
    opacity.set(withDelay(HIGHLIGHT_MS, withTiming(0, { duration: 600 }), ReduceMotion.Never));
  }, [opacity]);
  return <Animated.View testID="message-highlight" style={[styles.highlight, fadeStyle]} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: 1.5, paddingHorizontal: spacing.screen },
  first: { marginTop: 6 },
  sent: { alignItems: 'flex-end', paddingLeft: 52 },
  received: { alignItems: 'flex-start', paddingRight: 52 },
  withAvatar: { paddingRight: 28 },
  line: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  avatarColumn: { alignItems: 'flex-start', width: AVATAR_COLUMN_WIDTH },
  indented: { paddingLeft: AVATAR_COLUMN_WIDTH },
  highlight: {
    ...StyleSheet.absoluteFill,
    top: -2,
    bottom: -2,
    backgroundColor: emotionColors.joy,
  },
});
