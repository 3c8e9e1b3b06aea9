import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Tag, Text } from '@/shared/ui';

import { BubbleFrame, type BubbleShape } from './bubble-frame';

type HiddenBubbleProps = { reason: 'deleted' | 'blocked'; shape: BubbleShape; onShow?: () => void };

export function HiddenBubble({ reason, shape, onShow }: HiddenBubbleProps) {
  const { t } = useTranslation('messages');
  return (
    <BubbleFrame shape={shape}>
      <View style={styles.row}>
        <Icon icon={Ban} size={15} color="secondaryText" />
        <Text variant="secondary" color="secondaryText" style={styles.text}>
          {t(`bubble.${reason}`)}
        </Text>
        {onShow && <Tag label={t('bubble.show')} onPress={onShow} />}
      </View>
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  text: { flexShrink: 1 },
});
