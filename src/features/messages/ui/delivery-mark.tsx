import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/shared/theme';
import { Icon } from '@/shared/ui';

const MARK_SIZE = 15;
const RING_RADIUS = 6;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const MARKS = {
  queued: { icon: Clock, color: 'secondaryText' },
  failed: { icon: CircleAlert, color: 'danger' },
  sent: { icon: Check, color: 'secondaryText' },
  read: { icon: CheckCheck, color: 'success' },
} as const;

type DeliveryStatus = keyof typeof MARKS;

export function DeliveryMark({ status }: { status: DeliveryStatus }) {
  const { t } = useTranslation('messages');
  return (
    <View accessible role="img" aria-label={t(`delivery.${status}`)}>
      <Icon size={MARK_SIZE} {...MARKS[status]} />
    </View>
  );
}

/** `progress` is the uploaded fraction, from 0 to 1. */
export function UploadMark({ progress }: { progress: number }) {
  const { t } = useTranslation('messages');
  const { colors } = useTheme();
  const ring = { r: RING_RADIUS, fill: 'none', strokeWidth: 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('delivery.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="-7.5 -7.5 15 15">
        <Circle {...ring} stroke={colors.strongFill} />
        <Circle
          {...ring}
          stroke={colors.text}
          strokeLinecap="round"
          strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
          transform="rotate(-90)"
        />
      </Svg>
    </View>
  );
}
