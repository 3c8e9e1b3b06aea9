import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessagePreview } from '@/features/conversations';
import { getDirectionStyle } from '@/shared/lib/text-direction';
import { Icon, Text } from '@/shared/ui';

export type ChatPreview = MessagePreview & { unsentStatus?: 'queued' | 'failed' };

const ICONS = {
  voice: Mic,
  translated: Languages,
  hidden: Ban,
  call: Phone,
  missedCall: PhoneMissed,
  queued: Clock,
  failed: CircleAlert,
};

type PreviewLineProps = {
  preview: ChatPreview;
  /** Smaller and without the sender, for the speech bubble of a pinned avatar. */
  compact?: boolean;
};

export function PreviewLine({ preview, compact = false }: PreviewLineProps) {
  const { t } = useTranslation('conversations');
  const isFailed = preview.unsentStatus === 'failed';
  const iconName = preview.unsentStatus ?? preview.icon;
  const prefix = isFailed ? t('preview.sender', { name: t('preview.failed') }) : preview.sender;
  const textColor = compact ? 'text' : 'secondaryText';
  const markColor = isFailed ? 'danger' : textColor;
  const textStyle = !compact && styles.regularSize;

  return (
    <View style={styles.line}>
      {iconName && <Icon icon={ICONS[iconName]} size={compact ? 12 : 16} color={markColor} />}
      {prefix && !compact ? (
        <Text color={markColor} numberOfLines={1} style={[styles.prefix, textStyle]}>
          {prefix}
        </Text>
      ) : null}
      <Text
        variant="caption"
        color={textColor}
        numberOfLines={1}
        style={[styles.text, textStyle, getDirectionStyle(preview.text)]}
      >
        {preview.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  prefix: { flexShrink: 0, maxWidth: '45%' },
  text: { flexShrink: 1 },
  regularSize: { fontSize: 15, lineHeight: 22 },
});
