import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { createThemedStyles, radii, spacing, type Emotion } from '@/shared/theme';

import { PillButton } from './button';
import type { ButtonVariant } from './button-variants';
import { Icon } from './icon';
import { Orb } from './orb/orb';
import { HALO_OVERFLOW } from './orb/orb-halo';
import { Text } from './text';

/** In a shorter window, the large orb pushes the action to the edge of the screen. */
const MIN_LARGE_ORB_WINDOW_HEIGHT = 640;

type EmptyStateProps = {
  emotion?: Emotion;
  title: string;
  message?: string;
  actionLabel?: string;
  actionVariant?: ButtonVariant;
  onAction?: () => void;
  /** Draws a smaller orb, for a sheet or a section of a screen. */
  compact?: boolean;
  children?: ReactNode;
};

export function EmptyState({
  emotion = 'neutral',
  title,
  message,
  actionLabel,
  actionVariant,
  onAction,
  compact = false,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const isWindowShort = useWindowDimensions().height < MIN_LARGE_ORB_WINDOW_HEIGHT;
  const orbSize = compact || isWindowShort ? 80 : 132;
  return (
    <View style={styles.state}>
      <View style={{ padding: orbSize * HALO_OVERFLOW }}>
        <Orb emotion={emotion} size={orbSize} />
      </View>
      <Text role="heading" variant={compact ? 'heading' : 'headline'} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {actionLabel && onAction ? (
        <PillButton
          label={actionLabel}
          variant={actionVariant}
          size="large"
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
}

type ErrorStateProps = Pick<EmptyStateProps, 'compact' | 'children'> & {
  error: unknown;
  onRetry: () => void;
};

export function ErrorState({ error, onRetry, ...props }: ErrorStateProps) {
  const { t } = useTranslation();
  const message = useErrorMessage()(error);
  useAnnouncement(message);
  return (
    <EmptyState
      emotion="sadness"
      title={t('errorTitle')}
      message={message}
      actionLabel={t('retry')}
      actionVariant="primary"
      onAction={() => onRetry()}
      {...props}
    />
  );
}

/** For a screen with no cached data to show while offline. */
export function OfflineState({ compact }: Pick<EmptyStateProps, 'compact'>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      emotion="calm"
      title={t('offline.title')}
      message={t('offline.message')}
      compact={compact}
    />
  );
}

/** For a screen that shows cached data while offline. */
export function OfflineBanner({ visible }: { visible: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Every mounted tab has a banner.
  const isPageFocused = useIsFocused();
  useAnnouncement(visible && isPageFocused ? t('offline.banner') : null);
  if (!visible) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon icon={WifiOff} size={14} color="secondaryText" />
      <Text variant="caption" weight="semiBold" color="secondaryText" style={styles.bannerText}>
        {t('offline.banner')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 24,
    paddingTop: 8,
    paddingBottom: 40,
  },
  message: { maxWidth: 300 },
  action: { marginTop: 10 },
  bannerText: { flexShrink: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.row,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
