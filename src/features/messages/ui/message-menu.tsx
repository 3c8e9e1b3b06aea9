import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  type LayoutRectangle,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/shared/services';
import { createThemedStyles, radii, sizes, spacing } from '@/shared/theme';
import { Icon, type IconComponent, PressableScale, Text } from '@/shared/ui';

import { QUICK_REACTIONS } from '../lib/reactions';

const REACTION_BAR_HEIGHT = 52;
const REACTION_BAR_WIDTH = QUICK_REACTIONS.length * sizes.touchTarget + 8;
const FADE_MS = 140;

export type MessageAction = {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
};

export type MessageMenuContent = {
  bubble: ReactNode;
  /** The bubble's position in the window. */
  frame: LayoutRectangle;
  isOwn: boolean;
  actions: MessageAction[];
  ownReaction: string | undefined;
  /** Absent if the message cannot take reactions. */
  onToggleReaction?: (emoji: string) => void;
};

/** Covers the page. It is no `Modal`, since iOS cannot present a dialog while one dismisses. */
export function MessageMenu({ onClose, ...content }: MessageMenuContent & { onClose: () => void }) {
  const { bubble, frame, isOwn, actions, ownReaction, onToggleReaction } = content;
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const firstActionRef = useRef<View>(null);
  const paddingTop = insets.top + spacing.row;
  const indent = isOwn ? 0 : frame.x - spacing.screen;
  const contentWidth = useWindowDimensions().width - 2 * spacing.screen;
  const maxBarIndent = contentWidth - REACTION_BAR_WIDTH;
  const maxBubbleWidth = contentWidth - indent;
  const bubbleWidth = Math.min(Math.ceil(frame.width), maxBubbleWidth);
  const barHeight = onToggleReaction ? REACTION_BAR_HEIGHT + spacing.row : 0;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (firstActionRef.current) screenReader.focusView(firstActionRef.current);
    }, FADE_MS);
    return () => clearTimeout(timeout);
  }, [screenReader]);

  function selectAction(runAction: () => void) {
    onClose();
    runAction();
  }

  return (
    <Animated.View
      role="menu"
      accessibilityViewIsModal
      aria-label={t('actions.title')}
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={[
        styles.overlay,
        { paddingTop, paddingBottom: insets.bottom + spacing.row },
        isOwn && styles.trailing,
      ]}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        role="button"
        aria-label={t('common:close')}
        style={styles.backdrop}
        onPress={onClose}
      />
      <View style={[styles.spacer, { height: Math.max(0, frame.y - barHeight - paddingTop) }]} />
      {onToggleReaction && (
        <View style={[styles.reactions, { marginLeft: Math.min(indent, maxBarIndent) }]}>
          {QUICK_REACTIONS.map((emoji) => (
            <PressableScale
              key={emoji}
              role="checkbox"
              aria-checked={emoji === ownReaction}
              aria-label={t('actions.react', { emoji })}
              pressedScale={1.25}
              style={[styles.reaction, emoji === ownReaction && styles.ownReaction]}
              onPress={() => selectAction(() => onToggleReaction(emoji))}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </PressableScale>
          ))}
        </View>
      )}
      <View aria-hidden style={[styles.bubble, { width: bubbleWidth, marginLeft: indent }]}>
        {bubble}
      </View>
      <ScrollView
        bounces={false}
        style={[styles.actions, { maxWidth: maxBubbleWidth, marginLeft: indent }]}
      >
        {actions.map(({ label, icon, isDestructive, onPress }, index) => (
          <PressableScale
            key={label}
            ref={index === 0 ? firstActionRef : undefined}
            role="menuitem"
            pressedScale={0.98}
            style={styles.action}
            onPress={() => selectAction(onPress)}
          >
            <Text color={isDestructive ? 'danger' : 'text'} style={styles.actionLabel}>
              {label}
            </Text>
            <Icon icon={icon} size={19} color={isDestructive ? 'danger' : 'text'} />
          </PressableScale>
        ))}
      </ScrollView>
    </Animated.View>
  );
}

// The menu opens at the bubble. When it does not fit, the spacer shrinks first, then the bubble.
const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-start',
    paddingHorizontal: spacing.screen,
  },
  trailing: { alignItems: 'flex-end' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.menuBackdrop },
  spacer: { flexShrink: 1_000_000, pointerEvents: 'none' },
  reactions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: REACTION_BAR_WIDTH,
    height: REACTION_BAR_HEIGHT,
    marginBottom: spacing.row,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  reaction: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  ownReaction: { backgroundColor: colors.sentBubble },
  emoji: { fontSize: 26, lineHeight: 32 },
  bubble: {
    flexShrink: 1000,
    minHeight: 42,
    overflow: 'hidden',
    borderRadius: radii.tail,
    pointerEvents: 'none',
  },
  actions: {
    flexGrow: 0,
    flexShrink: 1,
    minWidth: 232,
    marginTop: spacing.row,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 45,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  actionLabel: { flexGrow: 1, flexShrink: 1 },
}));
