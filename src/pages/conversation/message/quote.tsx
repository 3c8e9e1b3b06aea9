import Mic from 'lucide-react-native/icons/mic';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMessagePreview, useUserName } from '@/features/conversations';
import { type Message, useMessage } from '@/features/messages';
import { getDirectionStyle } from '@/shared/lib/text-direction';
import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useAccount, useIsOnline } from '@/shared/session';
import { createThemedStyles, radii } from '@/shared/theme';
import { Icon, IconButton, PressableScale, Skeleton, Text } from '@/shared/ui';

type QuoteProps = { conversationId: string; parentId: string };

/** `parent` is null if the viewer may not read it, and undefined while it loads. */
function useQuote({ conversationId, parentId }: QuoteProps) {
  const { t } = useTranslation(['messages', 'common']);
  const { accountId } = useAccount();
  const parent = useMessage(conversationId, parentId);
  const preview = useMessagePreview(parent ?? null, { showsSender: false });
  const senderName = useUserName(parent?.senderId, 'first');
  const isOwn = parent?.senderId === accountId;
  return {
    parent,
    isOwn,
    name: isOwn ? t('common:you') : senderName,
    text: parent ? preview.text : t('quote.unavailable'),
    isVoice: preview.icon === 'voice',
    isStub: !parent || preview.icon === 'hidden',
  };
}

function QuoteText({ title, quote }: { title: string; quote: ReturnType<typeof useQuote> }) {
  const styles = useStyles();
  return (
    <View style={styles.texts}>
      {quote.parent && (
        <Text variant="caption" weight="bold" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.line}>
        {quote.isVoice && <Icon icon={Mic} size={13} color="secondaryText" />}
        <Text
          variant="secondary"
          color={quote.isStub ? 'secondaryText' : 'text'}
          numberOfLines={1}
          style={[styles.text, getDirectionStyle(quote.text)]}
        >
          {quote.text}
        </Text>
      </View>
    </View>
  );
}

export function BubbleQuote({
  onOpen,
  ...props
}: QuoteProps & { onOpen: (parent: Message) => void }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const quote = useQuote(props);
  const { parent, name, text } = quote;
  if (parent === undefined && isOnline)
    return <Skeleton width={160} height={47} radius={radii.quote} />;
  return (
    <PressableScale
      aria-label={parent ? t('quote.label', { name, text }) : text}
      disabled={!parent}
      dimmed={false}
      pressedScale={0.98}
      style={styles.quote}
      onPress={() => parent && onOpen(parent)}
    >
      <QuoteText title={name} quote={quote} />
    </PressableScale>
  );
}

export function ReplyBar({ onCancel, ...props }: QuoteProps & { onCancel: () => void }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const quote = useQuote(props);
  const title = quote.isOwn
    ? t('quote.replyingToYourself')
    : t('quote.replyingTo', { name: quote.name });
  useAnnouncement(title);
  return (
    <View role="status" style={styles.replyBar}>
      <Icon icon={Reply} size={18} />
      <QuoteText title={title} quote={quote} />
      <IconButton
        icon={X}
        label={t('quote.cancel')}
        variant="plain"
        iconSize={18}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    flexDirection: 'row',
    marginHorizontal: -3,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.quote,
    backgroundColor: colors.fill,
  },
  replyBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 4,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  title: { fontSize: 13 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexGrow: 1, flexShrink: 1 },
}));
