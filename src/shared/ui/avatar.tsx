import { Image } from 'expo-image';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getInitials } from '@/shared/lib/get-initials';
import { useServices } from '@/shared/services';
import { getAvatarTint, radii } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';

type AvatarProps = {
  /** The user or conversation id, which selects the tint. */
  id: string;
  name: string;
  /** A path on the server, or the URI of a local image. */
  url?: string | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

/** A photo over initials, which stay visible while the photo loads or if it fails to. */
export function Avatar({ id, name, url, size = 44, style }: AvatarProps) {
  const { serverUrl } = useServices();
  const initials = getInitials(name);
  const fontSize = Math.round(size * 0.37);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarTint(id) },
        style,
      ]}
    >
      {initials ? (
        <Text
          weight="bold"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={User} size={size * 0.42} color="onAccent" />
      )}
      {url ? (
        <Image
          source={{ uri: url.startsWith('/') ? serverUrl + url : url }}
          recyclingKey={url}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
