import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';

import { getButton } from './controls';
import { getServerUrl } from './environment';
import { openConversation } from './messages';
import type { TestUser } from './users';

export const CALL_DURATION = /^\d\d:\d\d$/;

export function getControl(page: Page, name: 'Mute' | 'Camera' | 'Speaker'): Locator {
  return page.getByRole('switch', { name, exact: true });
}

/** Opens the conversation `title` from Chats, and calls it. */
export async function startCall(page: Page, title: string, kind: 'Audio' | 'Video') {
  await openConversation(page, title);
  await getButton(page, 'Call').click();
  await getButton(page, `${kind} call`).click();
}

export async function answerCall(page: Page): Promise<void> {
  await getButton(page, 'Answer').click({ timeout: 40_000 });
}

/** Starts or joins the conversation's call without an app. The participant sends no media. */
export async function callWithoutApp(user: TestUser, conversation: { id: string }, fields = {}) {
  const socket: Socket = io(getServerUrl(), {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    autoUnref: true,
  });
  const peerId = randomUUID();
  const request = { conversationId: conversation.id, video: false, peerId, ...fields };
  const { data, error } = await socket.emitWithAck('call:start', request);
  if (error) throw new Error(`call:start failed: ${error.message}`);
  return { hangUp: () => socket.emitWithAck('call:end', { callId: data.call.id, peerId }) };
}
