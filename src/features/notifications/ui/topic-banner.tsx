import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { useConversations, useMessagePreview } from '@/features/conversations';
import { useMessage } from '@/features/messages';
import { useUser } from '@/features/profile';
import type { Schemas } from '@/shared/api';
import { Avatar, OrbFace } from '@/shared/ui';

import type { Topic } from '../lib/topic';
import { type BannerActions, BannerCard, type BannerContent, PICTURE_SIZE } from './banner-card';

type BannerProps<TopicType> = BannerActions & { topic: TopicType };

/** Renders from the app's own data, never from a push's text, which may be outdated. */
export function TopicBanner({ topic, ...actions }: BannerProps<Topic>) {
  const { t } = useTranslation('notifications');
  switch (topic.kind) {
    case 'message':
      return <MessageBanner topic={topic} {...actions} />;
    case 'missed_call':
      return (
        <SenderBanner
          senderId={topic.senderId}
          conversationId={topic.conversationId}
          icon={PhoneMissed}
          body={t(topic.video ? 'missedVideoCall' : 'missedCall')}
          {...actions}
        />
      );
    case 'friend_request':
    case 'friend_accepted':
      return (
        <SenderBanner
          senderId={topic.senderId}
          icon={topic.kind === 'friend_request' ? UserPlus : UserCheck}
          body={t(topic.kind === 'friend_request' ? 'friendRequest' : 'friendAccepted')}
          {...actions}
        />
      );
    case 'edition':
      return (
        <BannerCard
          picture={<OrbFace emotion="joy" size={PICTURE_SIZE} />}
          title={t('editionTitle')}
          body={t('editionBody')}
          {...actions}
        />
      );
    case 'call':
      return null;
  }
}

function MessageBanner({ topic, ...actions }: BannerProps<Schemas['MessagePushData']>) {
  const message = useMessage(topic.conversationId, topic.messageId);
  const preview = useMessagePreview(message ?? null, { showsSender: false });
  if (!message || message.deletedAt) return null;

  const textIcon = preview.icon === 'translated' ? Languages : undefined;
  return (
    <SenderBanner
      senderId={topic.senderId}
      conversationId={topic.conversationId}
      icon={preview.icon === 'voice' ? Mic : textIcon}
      body={preview.text}
      {...actions}
    />
  );
}

type SenderBannerProps = BannerActions &
  Pick<BannerContent, 'icon' | 'body'> & { senderId: string; conversationId?: string };

function SenderBanner({ senderId, conversationId, ...cardProps }: SenderBannerProps) {
  const sender = useUser(senderId);
  const groupName = useConversations().data?.find(({ id }) => id === conversationId)?.name;
  if (!sender) return null;

  const { id, displayName, avatarUrl } = sender;
  return (
    <BannerCard
      picture={<Avatar id={id} name={displayName} url={avatarUrl} size={PICTURE_SIZE} />}
      title={displayName}
      groupName={groupName}
      {...cardProps}
    />
  );
}
