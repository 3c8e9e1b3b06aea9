import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/shared/lib/use-announcement';

import { PillButton } from './button';
import { Card } from './card';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

/** With less width than this left for the icon and message, the action wraps to a second line. */
const MIN_EXPLANATION_WIDTH = 180;

type NoticeProps = {
  icon: IconComponent;
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** An inline explanation, such as a refused permission, with an optional action. */
export function Notice({ icon, message, actionLabel, onAction, style }: NoticeProps) {
  useAnnouncement(message);
  return (
    <Card style={[styles.notice, style]}>
      <View style={styles.explanation}>
        <Icon icon={icon} />
        <Text variant="secondary" style={styles.message}>
          {message}
        </Text>
      </View>
      {actionLabel && onAction ? (
        <PillButton label={actionLabel} size="small" onPress={onAction} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    padding: 12,
    paddingLeft: 14,
  },
  explanation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    flexGrow: 1,
    flexBasis: MIN_EXPLANATION_WIDTH,
  },
  message: { flex: 1 },
});
