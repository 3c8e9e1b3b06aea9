import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/shared/theme';

import { Avatar } from './avatar';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

/** With less width than this left for the avatar and name, the actions wrap to a second line. */
const MIN_PERSON_WIDTH = 140;

type PersonRowProps = {
  person: { id: string; displayName: string; avatarUrl?: string | null };
  subtitle?: string | null;
  onPress?: () => void;
  /** Actions. They are siblings of the pressable area, so that screen readers reach both. */
  children?: ReactNode;
};

export function PersonRow({ person, subtitle, onPress, children }: PersonRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <Avatar id={person.id} name={person.displayName} url={person.avatarUrl} />
      <View style={styles.texts}>
        <Text weight="bold" align="left" numberOfLines={2}>
          {person.displayName}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="secondaryText" align="left" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View role="group" aria-label={person.displayName} style={styles.row}>
      {onPress ? (
        <PressableScale onPress={onPress} pressedScale={0.985} hitSlop={8} style={styles.person}>
          {content}
        </PressableScale>
      ) : (
        <View style={styles.person}>{content}</View>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.row,
    padding: 12,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    flexGrow: 1,
    flexBasis: MIN_PERSON_WIDTH,
  },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.row,
  },
}));
