import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { createThemedStyles, pastels, radii, useTheme } from '@/shared/theme';
import { Orb, Text } from '@/shared/ui';

const ORB_WIDTH_SHARE = 0.48;
const STAGGER_MS = 180;

/** The orb among greetings in three languages, in a box that is `width` wide. */
export function GreetingOrb({ width }: { width: number }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.scene, { width, height: width * 0.68 }]}>
      <Orb emotion="joy" size={width * ORB_WIDTH_SHARE} />
      <Greeting
        index={0}
        text={t('greetings.first')}
        degrees={-7}
        style={{ top: 0, left: '5%', backgroundColor: colors.white }}
      />
      <Greeting
        index={1}
        text={t('greetings.second')}
        degrees={6}
        style={{ top: '14%', right: 0, backgroundColor: pastels.butter }}
      />
      <Greeting
        index={2}
        text={t('greetings.third')}
        degrees={4}
        style={{ bottom: '10%', left: '2%', backgroundColor: pastels.sky }}
      />
    </View>
  );
}

type GreetingProps = { index: number; text: string; degrees: number; style: ViewStyle };

function Greeting({ index, text, degrees, style }: GreetingProps) {
  const styles = useStyles();
  const scale = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees}deg` }, { scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withDelay((index + 1) * STAGGER_MS, withSpring(1, { dampingRatio: 0.6 })));
  }, [index, scale]);

  return (
    <Animated.View style={[styles.greeting, style, entranceStyle]}>
      <Text variant="button" weight="bold" color="onAccent" allowFontScaling={false}>
        {text}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scene: { alignItems: 'center', justifyContent: 'center' },
  greeting: {
    position: 'absolute',
    paddingHorizontal: 16,
    paddingVertical: 9,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.ink,
  },
}));
