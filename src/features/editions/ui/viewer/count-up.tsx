import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsMotionReduced } from '@/shared/lib/reduced-motion';
import { Text, type TextProps } from '@/shared/ui';

import { getStageProgress } from '../../lib/reveal';
import { useSlide } from './slide-context';

type CountUpProps = TextProps & {
  value: number;
  order: number;
  format?: (value: number) => string;
};

/** A number that counts up when its slide appears. The parent's label states the final value. */
export function CountUp({ value, order, format, style, ...props }: CountUpProps) {
  const { t } = useTranslation('editions');
  const { reveal } = useSlide();
  const [shownValue, setShownValue] = useState(useIsMotionReduced() ? value : 0);
  const formatValue = format ?? ((number: number) => t('number', { value: number }));

  useAnimatedReaction(
    () => Math.round(value * getStageProgress(reveal.get(), order)),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setShownValue, current);
    },
  );

  // The invisible final value reserves the width, so that neighbouring text does not move.
  return (
    <View aria-hidden>
      <Text {...props} style={[style, styles.digits, styles.placeholder]}>
        {formatValue(value)}
      </Text>
      <Text testID="count-up" {...props} style={[style, styles.digits, StyleSheet.absoluteFill]}>
        {formatValue(shownValue)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  placeholder: { opacity: 0 },
});
