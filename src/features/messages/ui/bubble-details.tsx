import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { PlayingIndicator } from '@/features/playback';
import { useDateFormatter } from '@/shared/lib/use-date-formatter';
import { getHitSlop, Icon, PressableScale, Text } from '@/shared/ui';

import type { MessageReader } from '../hooks/use-message-reader';

const SPEAKER_SIZE = 15;

type BubbleDetailsProps = {
  createdAt: string;
  reader: MessageReader;
  deliveryMark?: ReactNode;
  accessibilityProps?: AccessibilityProps;
};

/** The speaker button, the time and the delivery mark, at the trailing edge of a bubble. */
export function BubbleDetails({
  createdAt,
  reader,
  deliveryMark,
  accessibilityProps,
}: BubbleDetailsProps) {
  const { t } = useTranslation('messages');
  const { formatTime } = useDateFormatter();
  return (
    <View style={styles.details}>
      {reader.text !== '' && (
        <PressableScale
          aria-label={t(reader.isReading ? 'actions.stopReading' : 'actions.readAloud')}
          hitSlop={getHitSlop(SPEAKER_SIZE)}
          pressedScale={0.85}
          onPress={reader.toggleReading}
        >
          {reader.isReading ? (
            <PlayingIndicator size={SPEAKER_SIZE} color="text" />
          ) : (
            <Icon icon={Volume} size={SPEAKER_SIZE} color="secondaryText" />
          )}
        </PressableScale>
      )}
      <Text variant="caption" color="secondaryText" {...accessibilityProps}>
        {formatTime(createdAt)}
      </Text>
      {deliveryMark}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 20,
    marginLeft: 'auto',
    paddingLeft: 4,
  },
});
