import { useReportActivity } from '@/features/messages';
import { useOutbox } from '@/features/outbox';
import type { ReplyParent } from '@/features/recording';
import { playHaptic } from '@/shared/lib/haptics';

import { getRemainingCharacterCount } from '../lib/message-text';
import { useStoredState } from './use-stored-state';

type TextDraftOptions = {
  conversationId: string;
  parent: ReplyParent | null;
  isSpeakOn: boolean;
  onSent?: () => void;
};

export function useTextDraft({ conversationId, parent, isSpeakOn, onSent }: TextDraftOptions) {
  const outbox = useOutbox();
  const reportActivity = useReportActivity(conversationId);
  const [text = '', storeText] = useStoredState<string>(`composer.text.${conversationId}`);
  const remainingCount = getRemainingCharacterCount(text);

  function changeText(nextText: string): void {
    storeText(nextText || undefined);
    reportActivity(nextText.trim() ? 'typing' : 'idle');
  }

  function sendText(): void {
    outbox.sendText({ conversationId, parent, text: text.trim(), synthesized: isSpeakOn });
    changeText('');
    playHaptic('light');
    onSent?.();
  }

  return {
    text,
    remainingCount,
    hasText: text.trim() !== '',
    isTooLong: remainingCount !== null && remainingCount < 0,
    changeText,
    sendText,
  };
}
