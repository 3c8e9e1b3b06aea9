import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Emotion } from '@/shared/theme';

import { ORB_VIEW_BOX, OrbBody, orbFaces } from './orb-shapes';

type OrbFaceProps = { emotion: Emotion; size: number };

/** The orb without animation or halo, for tags and lists. */
export const OrbFace = memo(function OrbFace({ emotion, size }: OrbFaceProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={ORB_VIEW_BOX}>
        <OrbBody emotion={emotion} />
        {orbFaces[emotion].eyes}
        {orbFaces[emotion].expression}
      </Svg>
    </View>
  );
});
