import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, radii, sizes, useTheme } from '@/shared/theme';

import { Icon, type IconComponent } from './icon';
import { PressableScale, type PressableScaleProps } from './pressable-scale';
import { Text } from './text';

export type RowProps = Omit<PressableScaleProps, 'children'> & {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** An avatar. It gives the row a bold title of at most two lines. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  destructive?: boolean;
  /** The default is true for a pressable row that is not destructive and has no `trailing`. */
  showChevron?: boolean;
  loading?: boolean;
};

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  destructive = false,
  loading = false,
  onPress,
  showChevron = Boolean(onPress) && !destructive && !trailing,
  disabled,
  style,
  ...props
}: RowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = destructive ? 'danger' : 'text';
  const lineLimit = leading ? 2 : undefined;
  const rowStyle = [styles.row, Boolean(leading) && styles.withLeading, style];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.labels}>
        <View style={styles.texts}>
          <Text
            align="left"
            color={color}
            weight={leading || destructive ? 'bold' : 'medium'}
            numberOfLines={lineLimit}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="secondaryText" align="left" numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="secondaryText" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {loading && <ActivityIndicator color={colors.secondaryText} />}
      {showChevron && !loading && <Icon icon={ChevronRight} color="secondaryText" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <PressableScale
      onPress={onPress}
      pressedScale={0.985}
      aria-busy={loading}
      disabled={disabled || loading}
      dimmed={Boolean(disabled)}
      style={rowStyle}
      {...props}
    >
      {content}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.row,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  withLeading: { gap: 12, paddingHorizontal: 12 },
  // The value wraps below a title that leaves it no room.
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
}));
