import LogOut from 'lucide-react-native/icons/log-out';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme, type ColorName } from '@/shared/theme';
import { Icon, Text, type IconComponent } from '@/shared/ui';

const ACTION_WIDTH = 76;

type SwipeActionProps = {
  icon: IconComponent;
  label: string;
  background: ColorName;
  foreground: ColorName;
  onPress: () => void;
};

function SwipeAction({ icon, label, background, foreground, onPress }: SwipeActionProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        { backgroundColor: colors[background] },
        pressed && styles.pressed,
      ]}
    >
      <Icon icon={icon} color={foreground} />
      <Text variant="caption" weight="bold" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

type SwipeActionsProps = { visible: boolean; onPin: () => void; onLeave: () => void };

/** Keeps its width while hidden, because the row measures it when a swipe starts. */
export function SwipeActions({ visible, onPin, onLeave }: SwipeActionsProps) {
  const { t } = useTranslation('conversations');
  return (
    <View style={styles.actions}>
      {visible && (
        <>
          <SwipeAction
            icon={Pin}
            label={t('actions.pin')}
            background="accent"
            foreground="onAccent"
            onPress={onPin}
          />
          <SwipeAction
            icon={LogOut}
            label={t('actions.leave')}
            background="dangerFill"
            foreground="onDangerFill"
            onPress={onLeave}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', width: 2 * ACTION_WIDTH },
  action: { alignItems: 'center', justifyContent: 'center', gap: 4, width: ACTION_WIDTH },
  pressed: { opacity: 0.8 },
});
