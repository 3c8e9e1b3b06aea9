import { buildConversation, buildUser, CONVERSATION_ID, OWN_ID, PEER_ID } from '@test/builders';
import { flushUpdates, renderConversation, showRows } from '@test/render-conversation';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiError } from '@/shared/api';

jest.mock('expo-keep-awake');

const VOICE = {
  kind: 'voice',
  text: null,
  audioUrl: '/audio',
  durationMs: 9000,
  waveform: [50],
  transcriptStatus: 'done',
};
const SPANISH = { text: 'Buenos días', sourceLanguage: 'es', translations: { en: 'Good morning' } };
const BLOCKS = { 'GET /blocks': () => ({ items: [{ userId: PEER_ID, user: buildUser() }] }) };

const getButton = (name) => screen.getByRole('button', { name });
const getActionLabels = (text) =>
  screen
    .getByText(text)
    .props.accessibilityActions.map(({ label }) => label)
    .filter((label) => !label.startsWith('React'));
const getReadSequences = (socket) =>
  socket.sentEvents
    .filter(({ event }) => event === 'conversation:read')
    .map(({ payload }) => payload.sequence);

function runAction(text, actionName) {
  fireEvent(screen.getByText(text), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function pressButton(name) {
  fireEvent.press(getButton(name));
  await flushUpdates();
}

async function receiveMessages(server, count) {
  for (let index = 0; index < count; index += 1)
    act(() => void server.postMessage(CONVERSATION_ID));
  await flushUpdates();
}

describe('ConversationPage', () => {
  // The automatic cleanup first yields to the event loop, where the list's timer can fire outside
  // `act`. A hook inside `describe` runs before it.
  afterEach(() => screen.unmount());

  describe('transcripts', () => {
    test.each([
      [{ transcript: '' }, 'No speech detected'],
      [{ transcriptStatus: 'failed' }, 'Transcript unavailable'],
      [{ transcriptStatus: 'unsupported', sourceLanguage: 'ja' }, /Japanese can't be transcribed/],
    ])('%j shows %s and stays playable', async (fields, explanation) => {
      await renderConversation([{ ...VOICE, ...fields }]);

      expect(screen.getByText(explanation)).toBeOnTheScreen();
      expect(getButton('Play voice message')).toBeEnabled();
    });

    test('Retry makes a failed transcript pending', async () => {
      const { server, routes } = await renderConversation([
        { ...VOICE, transcriptStatus: 'failed' },
      ]);
      routes['POST /messages/{id}/transcription'] = () =>
        server.changeMessage(CONVERSATION_ID, 1, { transcriptStatus: 'pending' });

      await pressButton('Retry');

      expect(screen.getByRole('progressbar', { name: 'Transcribing' })).toBeOnTheScreen();
    });

    test('an unsaved correction survives closing its sheet and choosing Keep editing', async () => {
      await renderConversation([{ ...VOICE, senderId: OWN_ID, transcript: 'The train' }]);
      runAction('The train', 'Correct transcript');
      fireEvent.changeText(screen.getByLabelText('Transcript'), 'The tram');

      act(() => void screen.getByLabelText('Correct transcript').props.onAccessibilityEscape());
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('The tram');
    });

    test('a long transcript expands', async () => {
      const transcript = 'word '.repeat(100).trim();
      await renderConversation([{ ...VOICE, transcript }]);
      expect(screen.getByText(transcript)).toHaveProp('numberOfLines', 5);

      await pressButton('Show more');

      expect(screen.getByText(transcript).props.numberOfLines).toBeUndefined();
    });

    test("a deleted account's recording shows its transcript and no player", async () => {
      await renderConversation([{ ...VOICE, audioUrl: null, transcript: 'Goodbye' }]);

      expect(screen.getByText('Goodbye')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Play voice message' })).toBeNull();
    });
  });

  describe('bubbles', () => {
    test('read aloud speaks the text and language that are shown', async () => {
      const { speech } = await renderConversation([SPANISH]);

      await pressButton('Translated');
      await pressButton('Read aloud');

      expect(speech.current).toMatchObject({ text: 'Buenos días', language: 'es' });
    });

    test('playback continues with the next voice message that has audio', async () => {
      const buildSynthesized = (transcript) => ({
        ...VOICE,
        audioUrl: null,
        synthesized: true,
        transcript,
      });
      const deleted = { ...buildSynthesized(null), deletedAt: '2027-01-05T09:00:00Z' };
      const { speech } = await renderConversation([
        buildSynthesized('First'),
        {},
        deleted,
        buildSynthesized('Second'),
      ]);
      fireEvent.press(screen.getAllByRole('button', { name: 'Play voice message' }).at(-1));
      await flushUpdates();

      act(() => speech.current.onEnd('finished'));
      await flushUpdates();

      expect(speech.current).toMatchObject({ text: 'Second' });
    });

    test('a link opens', async () => {
      const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
      await renderConversation([{ text: 'See example.com/menu' }]);

      fireEvent.press(screen.getByRole('link'));

      expect(openUrl).toHaveBeenCalledWith('https://example.com/menu');
    });

    test('a quote of an unreadable message is a disabled stub', async () => {
      await renderConversation([{ parentId: 'before-joining' }]);

      expect(await screen.findByRole('button', { name: 'Message unavailable' })).toBeDisabled();
    });

    test("a blocked sender's message in a group is collapsed until shown", async () => {
      const group = buildConversation({
        kind: 'group',
        name: 'Family',
        lastSequence: 1,
        revision: 1,
      });
      await renderConversation([{ text: 'Unwelcome' }], {
        ...BLOCKS,
        'GET /conversations': () => ({ items: [group], users: [], nextCursor: null }),
        'GET /conversations/{id}': () => ({ ...group, users: [] }),
      });
      expect(screen.queryByText('Unwelcome')).toBeNull();

      await pressButton('Show');

      expect(screen.getByText('Unwelcome')).toBeOnTheScreen();
    });

    test('Retry sends a refused message', async () => {
      const { socket, server } = await renderConversation([{}]);
      socket.handlers['message:send'] = () => {
        throw new ApiError('blocked');
      };
      fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
      await pressButton('Send');
      Object.assign(socket.handlers, server.socketHandlers);

      await pressButton('Retry');

      expect(screen.getByRole('img', { name: 'Sent' })).toBeOnTheScreen();
      expect(screen.queryByText('Not sent')).toBeNull();
    });
  });

  describe('accessibility actions', () => {
    test("another member's message can be reported and not changed", async () => {
      await renderConversation([SPANISH]);

      expect(getActionLabels('Good morning')).toEqual([
        'Reply',
        'See original',
        'Read aloud',
        'Copy',
        'Report',
      ]);
    });

    test('an own recording can be corrected and deleted', async () => {
      await renderConversation([{ ...VOICE, senderId: OWN_ID, transcript: 'Hello' }]);

      expect(getActionLabels('Hello')).toEqual([
        'Reply',
        'Read aloud',
        'Copy',
        'Correct transcript',
        'Change language',
        'Change emotion',
        'Delete',
      ]);
    });

    test('Reply works without the swipe', async () => {
      await renderConversation([{}]);

      runAction('Message 1', 'Reply');

      expect(await screen.findByText('Replying to Lucía')).toBeOnTheScreen();
    });
  });

  describe('read position', () => {
    test('stops at the newest visible message', async () => {
      const { server, socket } = await renderConversation([{}]);
      await receiveMessages(server, 3);

      await showRows(2, 3);

      expect(getReadSequences(socket)).toEqual([3]);
    });

    test('waits until the app is in the foreground', async () => {
      const { server, socket, services } = await renderConversation([{}]);
      act(() => services.appState.setForeground(false));
      await receiveMessages(server, 1);
      await showRows(1, 2);
      expect(getReadSequences(socket)).toEqual([]);

      act(() => services.appState.setForeground(true));
      await flushUpdates();

      expect(getReadSequences(socket)).toEqual([2]);
    });
  });

  describe('Catch me up', () => {
    async function missMessages(count) {
      const { server, services } = await renderConversation([{}]);
      act(() => services.network.setOnline(false));
      await receiveMessages(server, count);
      act(() => services.network.setOnline(true));
      await flushUpdates();
    }

    test('appears when a reconnect brings 20 unread messages', async () => {
      await missMessages(20);

      expect(
        await screen.findByRole('button', { name: 'Catch me up, 20 unread messages' }),
      ).toBeOnTheScreen();
    });

    test('stays after the messages are read', async () => {
      await missMessages(20);

      await showRows(21);

      expect(getButton('Catch me up, 20 unread messages')).toBeOnTheScreen();
    });
  });

  describe('page states', () => {
    test('offline, the header says so', async () => {
      const { services } = await renderConversation([{}]);

      act(() => services.network.setOnline(false));

      expect(await screen.findByText('Waiting for network')).toBeOnTheScreen();
    });

    test.each([
      ['blocked', BLOCKS, 'You blocked Lucía Ortega.'],
      [
        'deleted',
        { 'GET /users/{id}': () => Promise.reject(new ApiError('not_found')) },
        /account was deleted/,
      ],
    ])('a %s peer replaces the composer with a notice', async (_, routes, notice) => {
      await renderConversation([{}], routes);

      expect(screen.getByText(notice)).toBeOnTheScreen();
      expect(screen.queryByLabelText('Message')).toBeNull();
    });

    test('removal from the conversation takes its messages off the screen', async () => {
      const { server } = await renderConversation([{}]);

      act(() => server.setMembership(CONVERSATION_ID, false));

      expect(await screen.findByText("This conversation isn't available")).toBeOnTheScreen();
      expect(screen.queryByText('Message 1')).toBeNull();
    });
  });
});
