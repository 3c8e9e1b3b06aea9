import MicOff from 'lucide-react-native/icons/mic-off';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { type CallSession, useCallStatus } from '@/features/calls';
import { useConversation, useConversationIdentity } from '@/features/conversations';
import { getAvatarTint } from '@/shared/theme';
import { Avatar, OrbHalo, Tag, Text } from '@/shared/ui';

const MAX_AVATAR_SIZE = 150;

type CallPortraitProps = PropsWithChildren<{ session: CallSession; hasHalo?: boolean }>;

/** The large avatar and name of the conversation, above `children`. */
export function CallPortrait({ session, hasHalo = false, children }: CallPortraitProps) {
  const { title, conversationId } = session.target;
  const { avatar } = useConversationIdentity(useConversation(conversationId).conversation);
  const size = Math.min(MAX_AVATAR_SIZE, Math.round(useWindowDimensions().height * 0.18));

  return (
    <ScrollView contentContainerStyle={styles.portrait}>
      <View style={{ margin: size * 0.24 }}>
        {hasHalo && <OrbHalo color={getAvatarTint(avatar.id)} size={size} />}
        <Avatar {...avatar} name={avatar.name || title} size={size} />
      </View>
      <Text role="heading" variant="title" align="center" numberOfLines={2}>
        {title}
      </Text>
      {children}
    </ScrollView>
  );
}

export function LiveStatus({ session }: { session: CallSession }) {
  const { t } = useTranslation('calls');
  const status = useCallStatus(session);
  const isPeerMuted = useStore(session.state, ({ peers }) => peers[0]?.muted ?? false);
  return (
    <>
      <Text color="secondaryText" align="center" style={styles.status}>
        {status}
      </Text>
      <View style={styles.tagSlot}>{isPeerMuted && <Tag icon={MicOff} label={t('muted')} />}</View>
    </>
  );
}

const styles = StyleSheet.create({
  portrait: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 24,
  },
  status: { fontVariant: ['tabular-nums'] },
  tagSlot: { minHeight: 32, justifyContent: 'flex-end' },
});
