import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CallSession } from '@/features/calls';
import { createThemedStyles } from '@/shared/theme';

import { OwnTile, PeerTile } from './participant-tile';

const AVATAR_SIZE = 120;

/** The other person with the self view in a corner, or the self view alone until they answer. */
export function DirectVideo({ session }: { session: CallSession }) {
  const styles = useStyles();
  const peer = useStore(session.state, ({ peers }) => peers[0]);
  const hasCamera = useStore(session.media.state, ({ camera }) => camera !== null);

  return (
    <View style={styles.stage}>
      {peer && <PeerTile peer={peer} avatarSize={AVATAR_SIZE} />}
      {hasCamera && <OwnTile session={session} avatarSize={44} style={peer && styles.selfView} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, marginHorizontal: 12, marginTop: 4 },
  selfView: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: '30%',
    aspectRatio: 0.7,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
