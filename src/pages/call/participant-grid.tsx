import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { type CallSession, useActiveSpeaker } from '@/features/calls';

import { OwnTile, PeerTile } from './participant-tile';

const MAX_AVATAR_SIZE = 84;

/** Every tile has the same parent, so that no video restarts when someone joins or leaves. */
export function ParticipantGrid({ session }: { session: CallSession }) {
  const peers = useStore(session.state, (state) => state.peers);
  const speakerId = useActiveSpeaker(session);
  const columnCount = peers.length > 1 ? 2 : 1;
  const rowCount = Math.ceil((peers.length + 1) / columnCount);
  const { height } = useWindowDimensions();
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.round((height * 0.25) / rowCount));
  const cellStyle = [
    styles.cell,
    { width: `${100 / columnCount}%`, height: `${100 / rowCount}%` } as const,
  ];

  return (
    <View style={styles.grid}>
      {peers.map((peer) => (
        <View key={peer.peerId} style={cellStyle}>
          <PeerTile peer={peer} isSpeaking={peer.peerId === speakerId} avatarSize={avatarSize} />
        </View>
      ))}
      <View style={cellStyle}>
        <OwnTile session={session} avatarSize={avatarSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: 8 },
  cell: { flexGrow: 1, padding: 4 },
});
