import { useTranslation } from 'react-i18next';

import { useUser } from '@/features/profile';
import type { Schemas } from '@/shared/api';
import { useAccount } from '@/shared/session';

export interface ConversationIdentity {
  /** Empty while the conversation or its peer loads. */
  title: string;
  /** The other user of a direct conversation, or null if their account was deleted. */
  peer: Schemas['UserResponse'] | null | undefined;
  /** Props for `Avatar`. */
  avatar: { id: string; name: string; url?: string | null };
}

export function useConversationIdentity(
  conversation: Schemas['ConversationResponse'] | null | undefined,
): ConversationIdentity {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const isDirect = conversation?.kind === 'direct';
  const peerId = isDirect ? conversation.memberIds.find((id) => id !== accountId) : undefined;
  const peer = useUser(peerId);

  if (!isDirect) {
    const name = conversation?.name ?? '';
    return { title: name, peer: undefined, avatar: { id: conversation?.id ?? '', name } };
  }
  if (!peerId || peer === null) {
    return { title: t('deletedUser'), peer: null, avatar: { id: conversation.id, name: '' } };
  }
  const name = peer?.displayName ?? '';
  return { title: name, peer, avatar: { id: peerId, name, url: peer?.avatarUrl } };
}
