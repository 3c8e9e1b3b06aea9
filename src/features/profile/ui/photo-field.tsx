import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/shared/services';
import type { PickedPhoto } from '@/shared/services/photos';
import { useAccount } from '@/shared/session';
import { createThemedStyles, radii } from '@/shared/theme';
import { Avatar, Icon, OptionSheet, PressableScale, useToast } from '@/shared/ui';

type PhotoFieldProps = {
  name: string;
  url?: string | null;
  onPick: (photo: PickedPhoto) => void;
  onRemove: () => void;
};

export function PhotoField({ name, url, onPick, onRemove }: PhotoFieldProps) {
  const { t } = useTranslation(['profile', 'errors']);
  const styles = useStyles();
  const { accountId } = useAccount();
  const { photos } = useServices();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function pickPhoto() {
    try {
      const photo = await photos.pickSquarePhoto();
      if (photo) onPick(photo);
    } catch {
      showToast(t('errors:unreadable_image'));
    }
  }

  return (
    <View style={styles.field}>
      <PressableScale
        aria-label={url ? t('photo.change') : t('photo.add')}
        onPress={url ? () => setIsSheetVisible(true) : pickPhoto}
      >
        <Avatar id={accountId} name={name} url={url} size={128} />
        <View style={styles.cameraBadge}>
          <Icon icon={Camera} color="onPrimary" />
        </View>
      </PressableScale>
      <OptionSheet
        visible={isSheetVisible}
        title={t('photo.title')}
        options={[
          { label: t('photo.choose'), icon: ImageIcon, onPress: pickPhoto },
          { label: t('photo.remove'), icon: Trash, destructive: true, onPress: onRemove },
        ]}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { alignItems: 'center' },
  cameraBadge: {
    position: 'absolute',
    right: -8,
    bottom: -6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
