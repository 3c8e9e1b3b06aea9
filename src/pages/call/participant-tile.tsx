import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { CallSession, Peer } from '@/features/calls';
import { useUserName } from '@/features/conversations';
import { useUser } from '@/features/profile';
import { useServices } from '@/shared/services';
import { useAccount } from '@/shared/session';
import { createThemedStyles, radii } from '@/shared/theme';
import { Avatar, Icon, Text } from '@/shared/ui';

type TileLayout = { avatarSize: number; style?: StyleProp<ViewStyle> };

type TileProps = TileLayout & {
  userId: string;
  caption: string;
  videoTrack: MediaStreamTrack | null;
  muted: boolean;
  mirrored?: boolean;
  isSpeaking?: boolean;
};

export function PeerTile({ peer, ...props }: TileLayout & { peer: Peer; isSpeaking?: boolean }) {
  const { t } = useTranslation('calls');
  const { userId, status, muted, videoTrack } = peer;
  const name = useUserName(userId, 'first');
  const isConnected = status === 'connected';
  return (
    <Tile
      userId={userId}
      caption={isConnected ? name : `${name} · ${t(`status.${status}`)}`}
      videoTrack={isConnected ? videoTrack : null}
      muted={muted}
      {...props}
    />
  );
}

export function OwnTile({ session, ...layout }: TileLayout & { session: CallSession }) {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const { camera, facing, muted } = useStore(session.media.state);
  return (
    <Tile
      userId={accountId}
      caption={t('you')}
      videoTrack={camera}
      mirrored={facing === 'user'}
      muted={muted}
      {...layout}
    />
  );
}

function Tile(props: TileProps) {
  const { userId, caption, videoTrack, muted, mirrored, isSpeaking, avatarSize, style } = props;
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { VideoView } = useServices().webRtc;
  const user = useUser(userId);
  const isHighlighted = isSpeaking && !muted;
  const label = [caption, muted && t('muted'), isHighlighted && t('speaking')].filter(Boolean);

  return (
    <View accessible role="img" aria-label={label.join(', ')} style={[styles.tile, style]}>
      <Avatar
        id={userId}
        name={user?.displayName ?? ''}
        url={user?.avatarUrl}
        size={avatarSize}
        style={styles.avatar}
      />
      {videoTrack && <VideoView track={videoTrack} mirrored={mirrored} />}
      <View style={styles.captionRow}>
        <View style={styles.caption}>
          {muted && <Icon icon={MicOff} size={14} />}
          <Text variant="caption" weight="semiBold" numberOfLines={1} style={styles.captionText}>
            {caption}
          </Text>
        </View>
      </View>
      {isHighlighted && <View style={[StyleSheet.absoluteFill, styles.highlight]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  avatar: { marginBottom: 24 },
  captionRow: { position: 'absolute', left: 8, right: 8, bottom: 8, flexDirection: 'row' },
  caption: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
  captionText: { flexShrink: 1 },
  highlight: { borderWidth: 3, borderColor: colors.accent, borderRadius: radii.bubble },
}));
