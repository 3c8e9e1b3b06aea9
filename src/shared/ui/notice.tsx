import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { PillButton } from './button';
import { Card } from './card';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

type NoticeProps = {
  icon: IconComponent;
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** An inline explanation, such as a refused permission, with an optional action. */
export function Notice({ icon, message, actionLabel, onAction, style }: NoticeProps) {
  return (
    <Card style={[styles.notice, style]}>
      <Icon icon={icon} />
      <Text variant="secondary" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {actionLabel && onAction ? (
        <PillButton label={actionLabel} size="small" onPress={onAction} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, paddingLeft: 14 },
  message: { flex: 1 },
});
