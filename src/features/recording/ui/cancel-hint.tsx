import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, radii } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

import { CANCEL_DISTANCE, type DragOffset } from '../hooks/use-record-gesture';

/** Follows the finger and fades as it nears the cancel threshold. */
export function CancelHint({ dragX }: { dragX: DragOffset['x'] }) {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const followStyle = useAnimatedStyle(() => ({
    opacity: 1 + (0.7 * dragX.get()) / CANCEL_DISTANCE,
    transform: [{ translateX: dragX.get() / 2 }],
  }));

  return (
    <Animated.View style={[styles.hint, followStyle]}>
      <Icon icon={ChevronLeft} size={16} />
      <Text variant="secondary" weight="semiBold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t('slideToCancel')}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 34,
    marginHorizontal: 'auto',
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
