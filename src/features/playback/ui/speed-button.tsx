import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/shared/lib/haptics';
import { createThemedStyles, radii } from '@/shared/theme';
import { PressableScale, Text } from '@/shared/ui';

import { usePlayback } from '../hooks/playback-context';

const HIT_SLOP = { top: 10, bottom: 10, left: 4, right: 4 };

export function SpeedButton() {
  const { t } = useTranslation('playback');
  const styles = useStyles();
  const playback = usePlayback();
  const rate = useSyncExternalStore(playback.subscribe, playback.getRate);

  return (
    <PressableScale
      aria-label={t('speedLabel', { rate })}
      hitSlop={HIT_SLOP}
      style={styles.button}
      onPress={() => {
        playHaptic('selection');
        playback.cycleRate();
      }}
    >
      <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.3}>
        {t('speed', { rate })}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 40,
    minHeight: 24,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
