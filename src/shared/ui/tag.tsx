import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/shared/theme';

import { Icon, type IconComponent } from './icon';
import { getHitSlop, PressableScale } from './pressable-scale';
import { Text } from './text';

const TAG_HEIGHT = 22;

type TagProps = {
  label: string;
  icon?: IconComponent;
  leading?: ReactNode;
  backgroundColor?: string;
  onPress?: () => void;
  'aria-label'?: string;
};

export function Tag({ label, icon, leading, backgroundColor, onPress, ...props }: TagProps) {
  const { colors } = useTheme();
  const style = [
    styles.tag,
    leading !== undefined && styles.withLeading,
    { backgroundColor: backgroundColor ?? colors.fill },
  ];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} size={13} />}
      <Text variant="caption" weight="semiBold" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <PressableScale onPress={onPress} hitSlop={getHitSlop(TAG_HEIGHT)} style={style} {...props}>
      {content}
    </PressableScale>
  ) : (
    <View style={style} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: TAG_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: radii.pill,
  },
  withLeading: { paddingLeft: 3 },
  label: { flexShrink: 1 },
});
