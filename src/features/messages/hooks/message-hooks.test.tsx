import { act, renderHook } from '@testing-library/react-native';

import { AccountProvider } from '@/shared/session';
import { CONVERSATION_ID as conversationId, PEER_ID } from '@test/builders';
import { FakeServer } from '@test/fake-server';
import { advanceTime, connectTestAccount } from '@test/test-client';

import { MessagesProvider } from './messages-provider';
import { useActivity, useReportActivity } from './use-activity';
import { useMessage } from './use-message';
import { useDeleteMessage } from './use-message-mutations';
import { useTimeline } from './use-timeline';

const runAndSettle = (action = () => {}, durationMs = 10) =>
  act(async () => {
    action();
    await advanceTime(durationMs);
  });

function createServer(messageCount) {
  const server = new FakeServer([conversationId]);
  for (let index = 0; index < messageCount; index += 1) server.postMessage(conversationId);
  return server;
}

async function renderWithServer(server, useResult) {
  const client = connectTestAccount(server);
  const wrapper = ({ children }) => (
    <AccountProvider account={client.account}>
      <MessagesProvider>{children}</MessagesProvider>
    </AccountProvider>
  );
  const view = renderHook(useResult, { wrapper });
  await runAndSettle();
  return { ...client, ...view };
}

const getRange = ({ messages }) => [messages[0].sequence, messages.at(-1).sequence];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useTimeline', () => {
  const renderTimeline = (server, sequence) =>
    renderWithServer(server, () => useTimeline(conversationId, sequence));

  test('opening 10,000 messages loads one page', async () => {
    const { result, requests } = await renderTimeline(createServer(10_000));

    expect(getRange(result.current)).toEqual([9951, 10_000]);
    expect(requests).toHaveLength(1);
  });

  test('a jump loads a quote 400 rows back', async () => {
    const { result } = await renderTimeline(createServer(500));

    await runAndSettle(() => result.current.jumpTo(100));

    expect(getRange(result.current)).toEqual([75, 124]);
  });

  test('a jump to a loaded message sends no request', async () => {
    const { result, requests } = await renderTimeline(createServer(500));

    await runAndSettle(() => result.current.jumpTo(480));

    expect(requests).toHaveLength(1);
  });

  test('300 unread messages page forward from the first to the newest', async () => {
    const { result } = await renderTimeline(createServer(400), 101);

    while (result.current.hasNewer) await runAndSettle(result.current.loadNewer);

    expect(result.current.messages).toHaveLength(325);
    expect(getRange(result.current)).toEqual([76, 400]);
  });

  test('jumpToLatest returns to the newest page', async () => {
    const { result } = await renderTimeline(createServer(400), 101);

    await runAndSettle(result.current.jumpToLatest);
    await runAndSettle();

    expect(getRange(result.current)).toEqual([351, 400]);
  });

  test('a page that fails offline loads after the reconnect', async () => {
    const { result, services } = await renderTimeline(createServer(100));
    services.network.setOnline(false);
    await runAndSettle(result.current.loadOlder);
    expect(result.current.pageError).toMatchObject({ code: 'offline' });

    await runAndSettle(() => services.network.setOnline(true));

    expect(getRange(result.current)).toEqual([1, 100]);
  });

  test('closing the conversation keeps only its newest page in memory', async () => {
    const { result, account, unmount } = await renderTimeline(createServer(100));
    await runAndSettle(result.current.loadOlder);

    unmount();

    const timeline = account.queryClient.getQueryData(['timeline', conversationId, 'latest']);
    expect(getRange(timeline)).toEqual([51, 100]);
  });
});

describe('useMessage', () => {
  const parentId = `${conversationId}/1`;

  test('a side-loaded parent becomes a stub when it is deleted', async () => {
    const server = createServer(100);
    server.postMessage(conversationId, { parentId });
    const { result } = await renderWithServer(server, () => {
      const { messages } = useTimeline(conversationId);
      return useMessage(conversationId, messages.at(-1)?.parentId ?? null);
    });
    expect(result.current.text).toBe('Message 1');

    await runAndSettle(() => server.deleteMessage(conversationId, 1));

    expect(result.current.text).toBeNull();
  });

  test('an unreadable parent is null', async () => {
    const { result } = await renderWithServer(createServer(0), () =>
      useMessage(conversationId, parentId),
    );

    expect(result.current).toBeNull();
  });
});

describe('activity', () => {
  test('a typing member is forgotten when their events stop', async () => {
    const { result, socket } = await renderWithServer(createServer(0), () =>
      useActivity(conversationId),
    );
    const event = { conversationId, userId: PEER_ID, activity: 'typing' };
    await runAndSettle(() => socket.receive('conversation:activity', event));
    expect(result.current).toMatchObject([{ userId: PEER_ID, kind: 'typing' }]);

    await runAndSettle(undefined, 6000);

    expect(result.current).toEqual([]);
  });

  test('consecutive keystrokes send one event', async () => {
    const { result, socket } = await renderWithServer(createServer(0), () =>
      useReportActivity(conversationId),
    );

    [1, 2, 3].forEach(() => result.current('typing'));

    expect(socket.sentEvents).toHaveLength(1);
  });
});

test('an action that cannot be queued fails at once while offline', async () => {
  const { result, services } = await renderWithServer(createServer(1), useDeleteMessage);
  services.network.setOnline(false);

  await runAndSettle(() => result.current.mutate({ id: 'message-1' }));

  expect(result.current.error).toMatchObject({ code: 'offline' });
});
