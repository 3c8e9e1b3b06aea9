import { getEmotionTint, useTheme, type Emotion } from '@/shared/theme';
import { OrbFace, Tag } from '@/shared/ui';

import { useEmotionLabel } from '../hooks/use-emotion-label';

type EmotionTagProps = {
  emotion?: Emotion | null;
  /** Messages carry no neutral tag, but a chart legend does. */
  showNeutral?: boolean;
  onPress?: () => void;
};

export function EmotionTag({ emotion, showNeutral = false, onPress }: EmotionTagProps) {
  const theme = useTheme();
  const getEmotionLabel = useEmotionLabel();
  if (!emotion || (emotion === 'neutral' && !showNeutral)) return null;
  return (
    <Tag
      label={getEmotionLabel(emotion)}
      leading={<OrbFace emotion={emotion} size={17} />}
      backgroundColor={getEmotionTint(emotion, theme)}
      onPress={onPress}
    />
  );
}
