import type { Message } from '@/features/messages';
import { ApiError } from '@/shared/api';
import type { FileDirectory } from '@/shared/services/files';
import type { Account } from '@/shared/session';

import type { OutboxEntry } from './outbox-entry';

interface SendOptions {
  directory: FileDirectory;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Sends text over the socket and audio over HTTP. The server deduplicates on `clientId`. */
export async function sendEntry(
  { api, realtime }: Account,
  entry: OutboxEntry,
  { directory, signal, onProgress }: SendOptions,
): Promise<Message> {
  const { conversationId, clientId, parent } = entry;
  if (entry.kind === 'text') {
    return realtime.request('message:send', {
      conversationId,
      clientId,
      parentId: parent?.id ?? null,
      text: entry.text,
      synthesized: entry.synthesized ?? false,
    });
  }

  const audio = await directory.getUploadPart(entry.fileName, 'audio/wav');
  if (!audio) throw new ApiError('audio_missing', `No outbox file is named ${entry.fileName}`);
  const form = new FormData();
  form.append('conversationId', conversationId);
  form.append('clientId', clientId);
  if (parent) form.append('parentId', parent.id);
  form.append('filter', entry.filter);
  form.append('language', entry.language);
  form.append('audio', audio);
  return api.upload('post', '/messages', form, { signal, onProgress });
}
