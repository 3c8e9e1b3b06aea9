import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, Linking, StyleSheet, View } from 'react-native';

import { getDirectionStyle } from '@/shared/lib/text-direction';
import { getHitSlop, PressableScale, Text, useToast } from '@/shared/ui';

import { isLargeEmoji, splitLinks } from '../lib/text-segments';

/** A longer text fills more than `COLLAPSED_LINE_COUNT` lines of the widest bubble. */
const MAX_UNCOLLAPSED_LENGTH = 280;
const COLLAPSED_LINE_COUNT = 5;
const TOGGLE_HEIGHT = 19;

type MessageTextProps = {
  text: string;
  isCollapsible: boolean;
  accessibilityProps?: AccessibilityProps;
};

export function MessageText({ text, isCollapsible, accessibilityProps }: MessageTextProps) {
  const { t } = useTranslation('messages');
  const showToast = useToast();
  const [isExpanded, setIsExpanded] = useState(false);
  const segments = useMemo(() => splitLinks(text), [text]);
  const hasToggle = isCollapsible && text.length > MAX_UNCOLLAPSED_LENGTH;

  function openLink(url: string) {
    Linking.openURL(url).catch(() => showToast(t('bubble.linkFailed')));
  }

  return (
    <View style={styles.container}>
      <Text
        numberOfLines={hasToggle && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        style={[getDirectionStyle(text), isLargeEmoji(text) && styles.largeEmoji]}
        {...accessibilityProps}
      >
        {segments.map(({ text: segmentText, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              weight="semiBold"
              style={styles.link}
              onPress={() => openLink(url)}
            >
              {segmentText}
            </Text>
          ) : (
            segmentText
          ),
        )}
      </Text>
      {hasToggle && (
        <PressableScale
          aria-expanded={isExpanded}
          hitSlop={getHitSlop(TOGGLE_HEIGHT)}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="secondary" weight="bold">
            {t(isExpanded ? 'bubble.showLess' : 'bubble.showMore')}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, gap: 4 },
  largeEmoji: { fontSize: 40, lineHeight: 50 },
  link: { textDecorationLine: 'underline' },
  toggle: { alignSelf: 'flex-start' },
});
