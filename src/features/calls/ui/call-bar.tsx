import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, radii, sizes, spacing } from '@/shared/theme';
import { Icon, IconButton, PressableScale, Text } from '@/shared/ui';

import { useCallStatus } from '../hooks/use-call-status';
import { useMinimizedSession } from '../hooks/use-session-selection';
import type { CallSession } from '../lib/call-session';

const BAR_MARGIN = 4;
const MAX_FONT_SCALE = 1.5;

/** Shows a minimized call above `children`, whose top safe-area inset grows to make room. */
export function CallBarLayout({ children }: PropsWithChildren) {
  const session = useMinimizedSession();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (session ? { ...insets, top: insets.top + sizes.touchTarget + 2 * BAR_MARGIN } : insets),
    [session, insets],
  );
  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {session && <CallBar session={session} top={insets.top + BAR_MARGIN} />}
    </>
  );
}

function CallBar({ session, top }: { session: CallSession; top: number }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const status = useCallStatus(session);
  const muted = useStore(session.media.state, (state) => state.muted);
  const textProps = {
    variant: 'secondary',
    color: 'onSuccessFill',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={[styles.bar, { top }]}>
      <PressableScale
        aria-label={t('returnToCall', { name: session.target.title })}
        pressedScale={0.98}
        onPress={() => navigation.navigate('Call', undefined, { pop: true })}
        style={styles.summary}
      >
        <Icon icon={muted ? MicOff : Phone} size={18} color="onSuccessFill" />
        <Text {...textProps} weight="bold" style={styles.title}>
          {session.target.title}
        </Text>
        <Text {...textProps} style={styles.status}>
          {status}
        </Text>
      </PressableScale>
      <IconButton
        icon={PhoneOff}
        label={t('endCall')}
        variant="danger"
        size={36}
        onPress={() => session.hangUp()}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.successFill,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
  },
  title: { flex: 1 },
  status: { maxWidth: '60%', fontVariant: ['tabular-nums'] },
}));
