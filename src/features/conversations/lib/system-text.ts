import type { TFunction } from 'i18next';

import type { Schemas } from '@/shared/api';
import { formatDuration } from '@/shared/lib/format-duration';
import { isolateName } from '@/shared/lib/text-direction';

export interface SystemTextContext {
  t: TFunction<'conversations'>;
  viewerId: string;
  /** The name of the message's sender, who acted. */
  actorName: string;
  /** The name of the user in `systemEvent.userId`. */
  memberName: string;
}

/** Describes a system message. Sentences about the viewer have their own keys, as verbs inflect. */
export function getSystemText(
  { senderId, systemEvent: event }: Pick<Schemas['MessageResponse'], 'senderId' | 'systemEvent'>,
  { t, viewerId, actorName, memberName }: SystemTextContext,
): string {
  if (!event) return '';
  const isViewerActor = senderId === viewerId;
  const isViewerMember = event.userId === viewerId;
  const values = {
    actor: isolateName(actorName),
    member: isolateName(memberName),
    name: isolateName(event.name ?? ''),
    duration: formatDuration((event.durationSeconds ?? 0) * 1000),
  };

  switch (event.type) {
    case 'group_created':
      return t(isViewerActor ? 'system.groupCreatedByYou' : 'system.groupCreated', values);
    case 'group_renamed':
      return t(isViewerActor ? 'system.groupRenamedByYou' : 'system.groupRenamed', values);
    case 'member_added':
      if (isViewerMember) return t('system.youWereAdded', values);
      return t(isViewerActor ? 'system.memberAddedByYou' : 'system.memberAdded', values);
    case 'member_removed':
      return t(isViewerActor ? 'system.memberRemovedByYou' : 'system.memberRemoved', values);
    case 'member_left':
      return t('system.memberLeft', values);
    case 'owner_changed':
      return isViewerMember ? t('system.youAreOwner') : t('system.ownerChanged', values);
    case 'call_missed':
      if (isViewerActor) return t('system.callUnanswered');
      return t(event.video ? 'system.videoCallMissed' : 'system.callMissed');
    case 'call_ended':
      return t(event.video ? 'system.videoCallEnded' : 'system.callEnded', values);
  }
}
