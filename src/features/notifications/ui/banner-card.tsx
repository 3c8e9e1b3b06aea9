import X from 'lucide-react-native/icons/x';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';
import { getDirectionStyle } from '@/shared/lib/text-direction';
import { createThemedStyles, radii } from '@/shared/theme';
import { Icon, IconButton, PressableScale, Text } from '@/shared/ui';

import { SwipeToDismiss } from './swipe-to-dismiss';

export const PICTURE_SIZE = 44;

export interface BannerContent {
  picture: ReactNode;
  title: string;
  groupName?: string | null;
  /** Drawn as a badge on `picture`. */
  icon?: ComponentProps<typeof Icon>['icon'];
  body: string;
}

export interface BannerActions {
  onOpen: () => void;
  onDismiss: () => void;
  /** Called when the text appears, and when a transcript or translation replaces it. */
  onTextChange: () => void;
}

export function BannerCard(props: BannerContent & BannerActions) {
  const { picture, title, groupName, icon, body, onOpen, onDismiss, onTextChange } = props;
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const label = groupName
    ? t('groupLabel', { title, groupName, body })
    : t('label', { title, body });

  useEffect(() => playHaptic('light'), []);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
    onTextChange();
  }, [label, onTextChange]);

  return (
    <SwipeToDismiss onDismiss={onDismiss}>
      <View style={styles.card} onAccessibilityEscape={onDismiss}>
        <PressableScale aria-label={label} pressedScale={0.98} style={styles.main} onPress={onOpen}>
          <View>
            {picture}
            {icon && (
              <View style={styles.badge}>
                <Icon icon={icon} size={11} color="onPrimary" />
              </View>
            )}
          </View>
          <View style={styles.texts}>
            <Text weight="bold" numberOfLines={1}>
              {title}
              {groupName ? (
                <Text variant="secondary" weight="semiBold" color="secondaryText">
                  {` · ${groupName}`}
                </Text>
              ) : null}
            </Text>
            <Text variant="secondary" numberOfLines={2} style={getDirectionStyle(body)}>
              {body}
            </Text>
          </View>
        </PressableScale>
        <IconButton
          icon={X}
          label={t('dismiss')}
          variant="plain"
          iconSize={18}
          iconColor="secondaryText"
          onPress={onDismiss}
        />
      </View>
    </SwipeToDismiss>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -7,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
}));
