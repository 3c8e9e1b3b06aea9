import { ConversationSync } from '@/features/conversations/lib/conversation-sync';
import { MessageSync } from '@/features/messages/lib/message-sync';
import { Outbox } from '@/features/outbox/lib/outbox';
import { combineCleanups } from '@/shared/lib/listener-set';
import type { Account } from '@/shared/session';

/** Starts, without React, the classes that the app's signed-in providers mount. */
export function startDataLayer(account: Account) {
  const messages = new MessageSync(account);
  const conversations = new ConversationSync(account, messages);
  const outbox = new Outbox(account, messages);
  const stop = combineCleanups(messages.start(), conversations.start(), outbox.start());
  return { messages, conversations, outbox, stop };
}
