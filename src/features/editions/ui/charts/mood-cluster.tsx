import { StyleSheet, View } from 'react-native';

import { Orb, OrbFace } from '@/shared/ui';

import type { Edition } from '../../lib/edition';
import { getMood } from '../../lib/headlines';
import { getEmotionShares } from '../../lib/shares';
import { Entrance } from '../viewer/entrance';

/** Centres and diameters as fractions of the cluster's size, largest first. */
const SMALL_ORBS = [
  { x: 0.9, y: 0.19, diameter: 0.19, rotate: '12deg' },
  { x: 0.09, y: 0.76, diameter: 0.17, rotate: '-14deg' },
  { x: 0.12, y: 0.2, diameter: 0.14, rotate: '-10deg' },
  { x: 0.88, y: 0.82, diameter: 0.13, rotate: '16deg' },
  { x: 1, y: 0.54, diameter: 0.1, rotate: '-8deg' },
  { x: -0.01, y: 0.47, diameter: 0.09, rotate: '10deg' },
];

/** The week's mood, surrounded by its other emotions. It is decorative. */
export function MoodCluster({ edition, size }: { edition: Edition; size: number }) {
  const mood = getMood(edition);
  const otherShares = getEmotionShares(edition.emotionShares).filter(
    ({ emotion }) => emotion !== mood,
  );
  const clusterSize = size * 0.94;

  return (
    <View style={[styles.cluster, { width: clusterSize, height: clusterSize }]}>
      <Entrance effect="scale" order={0}>
        <Orb emotion={mood} size={clusterSize * 0.56} />
      </Entrance>
      {SMALL_ORBS.map(({ x, y, diameter, rotate }, index) => {
        const emotion = otherShares[index]?.emotion;
        if (!emotion) return null;
        const left = (x - diameter / 2) * clusterSize;
        const top = (y - diameter / 2) * clusterSize;
        return (
          <Entrance
            key={emotion}
            effect="scale"
            order={index + 2}
            style={[styles.smallOrb, { left, top }]}
          >
            <View style={{ transform: [{ rotate }] }}>
              <OrbFace emotion={emotion} size={diameter * clusterSize} />
            </View>
          </Entrance>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { alignItems: 'center', justifyContent: 'center' },
  smallOrb: { position: 'absolute' },
});
