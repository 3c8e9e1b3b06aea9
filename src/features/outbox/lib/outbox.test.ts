import { ApiError } from '@/shared/api';
import { buildMessage, CONVERSATION_ID as conversationId } from '@test/builders';
import { FakeServer } from '@test/fake-server';
import { createSessionServices } from '@test/test-account';
import { advanceTime, startTestClient } from '@test/test-client';

const VOICE = {
  conversationId,
  fileName: 'recording.wav',
  durationMs: 60_000,
  waveform: [10, 80],
  filter: 'robot',
  language: 'en',
};

async function setUp() {
  const server = new FakeServer([conversationId, 'other']);
  const services = createSessionServices();
  const directory = services.files.openDirectory('mira', 'outbox');
  await directory.write(VOICE.fileName, new Uint8Array(100));
  const client = startTestClient(server, services);
  await advanceTime();
  const getStoredTexts = (id = conversationId) =>
    server.getMessages(id).map(({ text, kind }) => text ?? kind);
  return { server, services, directory, client, outbox: client.outbox, getStoredTexts };
}

function refuseText(client, server, refusedText, error) {
  client.socket.handlers['message:send'] = (request) => {
    if (request.text === refusedText) throw error;
    return server.socketHandlers['message:send'](request);
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a lost acknowledgement and event leave one row, one bubble and no clock', async () => {
  const { server, client, outbox, getStoredTexts } = await setUp();
  client.socket.handlers['message:send'] = (request) => {
    client.socket.handlers['message:send'] = server.socketHandlers['message:send'];
    client.socket.disconnect();
    return server.socketHandlers['message:send'](request);
  };

  outbox.sendText({ conversationId, text: 'once' });
  await advanceTime(5000);

  expect(client.socket.sentEvents).toHaveLength(2);
  expect(getStoredTexts()).toEqual(['once']);
  expect(client.getMessages()).toHaveLength(1);
  expect(outbox.entries.getState()).toEqual([]);
});

test('the event confirms a message whose acknowledgement never arrives', async () => {
  const { server, client, outbox } = await setUp();
  client.socket.handlers['message:send'] = (request) => {
    server.socketHandlers['message:send'](request);
    return new Promise(() => {});
  };

  outbox.sendText({ conversationId, text: 'once' });
  await advanceTime();

  expect(outbox.entries.getState()).toEqual([]);
});

test("another sender's identical client id confirms nothing", async () => {
  const { client, services, outbox } = await setUp();
  services.network.setOnline(false);
  const clientId = outbox.sendText({ conversationId, text: 'mine' });

  client.messages.receiveMessage(buildMessage({ clientId }));

  expect(outbox.entries.getState()).toHaveLength(1);
});

test('the timeline holds a message before its entry is removed', async () => {
  const { client, outbox } = await setUp();
  const bubbleCounts = [];
  outbox.entries.subscribe((entries) =>
    bubbleCounts.push(entries.length + client.getMessages().length),
  );

  outbox.sendText({ conversationId, text: 'steady' });
  await advanceTime();

  expect(bubbleCounts).toEqual([1, 1]);
});

test('text, voice and text queued offline keep their order through a restart', async () => {
  const { server, services, client, outbox, getStoredTexts } = await setUp();
  services.network.setOnline(false);
  outbox.sendText({ conversationId, text: 'first' });
  outbox.sendVoice(VOICE);
  outbox.sendText({ conversationId, text: 'third' });
  client.stop();

  startTestClient(server, services);
  await advanceTime(60_000);
  services.network.setOnline(true);
  await advanceTime();

  expect(getStoredTexts()).toEqual(['first', 'voice', 'third']);
});

test('a permanent refusal is kept as failed and blocks nothing behind it', async () => {
  const { server, client, outbox, getStoredTexts } = await setUp();
  refuseText(client, server, 'refused', new ApiError('blocked'));

  outbox.sendText({ conversationId, text: 'refused' });
  outbox.sendText({ conversationId, text: 'accepted' });
  await advanceTime(120_000);

  expect(getStoredTexts()).toEqual(['accepted']);
  expect(outbox.entries.getState()).toMatchObject([{ text: 'refused', errorCode: 'blocked' }]);
  expect(client.socket.sentEvents).toHaveLength(2);
  expect(client.socket.connectionCount).toBe(1);
});

test('Retry sends a refused message again', async () => {
  const { server, client, outbox, getStoredTexts } = await setUp();
  refuseText(client, server, 'refused', new ApiError('blocked'));
  const clientId = outbox.sendText({ conversationId, text: 'refused' });
  await advanceTime();
  Object.assign(client.socket.handlers, server.socketHandlers);

  outbox.retry(clientId);
  await advanceTime();

  expect(getStoredTexts()).toEqual(['refused']);
});

test.each(['rate_limited', 'unavailable', 'internal_error'])(
  'a message that fails with %s is retried before the next one',
  async (code) => {
    const { server, client, outbox, getStoredTexts } = await setUp();
    refuseText(client, server, 'first', new ApiError(code));
    outbox.sendText({ conversationId, text: 'first' });
    outbox.sendText({ conversationId, text: 'second' });
    await advanceTime(10_000);

    Object.assign(client.socket.handlers, server.socketHandlers);
    await advanceTime(15_000);

    expect(getStoredTexts()).toEqual(['first', 'second']);
  },
);

test('a message that always causes a server error fails and blocks nothing behind it', async () => {
  const { server, client, outbox, getStoredTexts } = await setUp();
  refuseText(client, server, 'first', new ApiError('internal_error'));

  outbox.sendText({ conversationId, text: 'first' });
  outbox.sendText({ conversationId, text: 'second' });
  await advanceTime(46_000);

  expect(getStoredTexts()).toEqual(['second']);
  expect(outbox.entries.getState()).toMatchObject([{ text: 'first', errorCode: 'internal_error' }]);
});

test('Retry gives a message that failed with server errors a full set of attempts', async () => {
  const { server, client, outbox } = await setUp();
  refuseText(client, server, 'first', new ApiError('internal_error'));
  const clientId = outbox.sendText({ conversationId, text: 'first' });
  await advanceTime(46_000);

  outbox.retry(clientId);
  await advanceTime(10_000);

  expect(outbox.entries.getState()).toMatchObject([{ errorCode: null }]);
});

test.each([
  new ApiError('unavailable', 'The database is down', 503),
  new ApiError('unreachable', 'The proxy has no upstream', 502),
])('an hour of $code responses fails no upload', async (error) => {
  const { client, outbox } = await setUp();
  client.routes['POST /messages'] = () => Promise.reject(error);

  outbox.sendVoice(VOICE);
  await advanceTime(3_600_000);

  expect(outbox.entries.getState()).toMatchObject([{ errorCode: null }]);
});

test('a slow upload delays no other conversation', async () => {
  const { client, outbox, getStoredTexts } = await setUp();
  client.routes['POST /messages'] = () => new Promise(() => {});

  outbox.sendVoice(VOICE);
  outbox.sendText({ conversationId: 'other', text: 'elsewhere' });
  await advanceTime();

  expect(getStoredTexts('other')).toEqual(['elsewhere']);
});

test('an upload reports its progress', async () => {
  const { client, outbox } = await setUp();
  client.routes['POST /messages'] = ({ onProgress }) => new Promise(() => onProgress(0.4));

  const clientId = outbox.sendVoice(VOICE);
  await advanceTime();

  expect(outbox.uploadProgress.getState()).toEqual({ [clientId]: 0.4 });
});

test('a confirmed voice message leaves no file', async () => {
  const { outbox, directory } = await setUp();

  outbox.sendVoice(VOICE);
  await advanceTime();

  expect(await directory.list()).toEqual([]);
});

test('Delete removes the entry and its file, also after a restart', async () => {
  const { server, services, client, outbox, directory } = await setUp();
  services.network.setOnline(false);

  outbox.discard(outbox.sendVoice(VOICE));
  client.stop();

  expect(startTestClient(server, services).outbox.entries.getState()).toEqual([]);
  expect(await directory.list()).toEqual([]);
});

test('a voice message whose file is gone fails permanently', async () => {
  const { outbox } = await setUp();

  outbox.sendVoice({ ...VOICE, fileName: 'absent.wav' });
  await advanceTime();

  expect(outbox.entries.getState()).toMatchObject([{ errorCode: 'audio_missing' }]);
});

test("a queued reply stores none of its parent's words", async () => {
  const { services, client, outbox } = await setUp();
  services.network.setOnline(false);

  const parent = buildMessage({ text: 'a secret' });
  const clientId = outbox.sendText({ conversationId, text: 'reply', parent });

  expect(client.account.storage.getString(`outbox:${clientId}`)).not.toContain('a secret');
});

test('an entry stored in format version 1 is sent', async () => {
  const { server, services, client, getStoredTexts } = await setUp();
  client.account.storage.set(
    'outbox:c1',
    '{"version":1,"kind":"text","conversationId":"conversation-1","text":"stored",' +
      '"clientId":"c1","position":1,"createdAt":"2027-01-04T09:00:00.000Z","errorCode":null}',
  );
  client.stop();

  startTestClient(server, services);
  await advanceTime();

  expect(getStoredTexts()).toEqual(['stored']);
});
