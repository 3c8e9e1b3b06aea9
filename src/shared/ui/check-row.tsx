import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/shared/theme';

import { Icon } from './icon';
import { Row, type RowProps } from './row';

type CheckRowProps = Omit<RowProps, 'role' | 'trailing'> & {
  checked: boolean;
  role?: 'checkbox' | 'radio';
};

export function CheckRow({ checked, role = 'checkbox', ...props }: CheckRowProps) {
  const styles = useStyles();
  return (
    <Row
      role={role}
      aria-checked={checked}
      trailing={
        <View style={[styles.mark, checked && styles.markChecked]}>
          {checked && <Icon icon={Check} size={16} color="onPrimary" />}
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.strongFill,
  },
  markChecked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
