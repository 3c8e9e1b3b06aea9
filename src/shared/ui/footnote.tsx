import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

export function Footnote({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View style={styles.footnote}>
      <Icon icon={icon} size={18} color="secondaryText" />
      <Text variant="secondary" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 8, padding: 8 },
  text: { flex: 1 },
});
