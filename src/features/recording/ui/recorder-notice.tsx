import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Linking, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { playHaptic } from '@/shared/lib/haptics';
import { createThemedStyles, radii, spacing } from '@/shared/theme';
import { Notice, Text } from '@/shared/ui';

import { useRecorder } from '../hooks/recorder-provider';
import { useRecorderNotice } from '../hooks/use-recorder-state';

const HINT_DURATION_MS = 2500;
const EXPLANATION_DURATION_MS = 6000;

/** Says why a recording did not start, or why it ended. Render it first in the composer. */
export function RecorderNotice({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation(['recording', 'common']);
  const styles = useStyles();
  const recorder = useRecorder();
  const notice = useRecorderNotice(conversationId);
  const message = notice && t(`notices.${notice}`);

  useEffect(() => {
    if (!message) return;
    playHaptic(notice === 'tooShort' ? 'light' : 'warning');
    if (notice === 'permissionDenied') return;
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = notice === 'tooShort' ? HINT_DURATION_MS : EXPLANATION_DURATION_MS;
    const timer = setTimeout(() => recorder.dismissNotice(), durationMs);
    return () => clearTimeout(timer);
  }, [recorder, notice, message]);

  if (!message) return null;
  if (notice === 'permissionDenied') {
    return (
      <Notice
        icon={MicOff}
        message={message}
        actionLabel={t('common:openSettings')}
        onAction={() => void Linking.openSettings()}
      />
    );
  }
  return (
    <View style={styles.anchor}>
      <Animated.View key={notice} entering={FadeIn.duration(150)} style={styles.hint}>
        <Text variant="secondary" weight="semiBold" color="onPrimary">
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Floats above the composer, so that a passing hint does not move the messages.
  anchor: {
    position: 'absolute',
    bottom: '100%',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radii.row,
    borderBottomRightRadius: radii.tail,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
