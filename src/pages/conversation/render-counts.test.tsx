import { CONVERSATION_ID } from '@test/builders';
import { flushUpdates, renderConversation } from '@test/render-conversation';
import { act, fireEvent, screen } from '@testing-library/react-native';

/** The sequences of the rows in which any component rendered. */
const mockRenderedSequences = new Set();

jest.mock('expo-keep-awake');
jest.mock('./message/content-row', () => {
  const { Profiler } = require('react');
  const { ContentRow } = jest.requireActual('./message/content-row');
  return {
    ContentRow: (props) => (
      <Profiler id="row" onRender={() => mockRenderedSequences.add(props.message.sequence)}>
        <ContentRow {...props} />
      </Profiler>
    ),
  };
});

const VOICE = {
  kind: 'voice',
  text: null,
  transcript: 'Hello',
  audioUrl: '/audio',
  durationMs: 9000,
  waveform: [50],
};

async function getRenderedSequences(causeUpdate) {
  mockRenderedSequences.clear();
  await act(async () => causeUpdate());
  await flushUpdates();
  return [...mockRenderedSequences].sort((a, b) => a - b);
}

beforeEach(() => mockRenderedSequences.clear());

test('opening 10,000 messages loads one page and renders one screen of rows', async () => {
  const { requests } = await renderConversation(Array(10_000).fill({}));

  const pageRequests = requests.filter(({ route }) => route === '/conversations/{id}/messages');
  expect(pageRequests.map(({ query }) => query)).toEqual([{ limit: 50 }]);
  expect(mockRenderedSequences.size).toBe(14);
});

test('a keystroke re-renders no bubble', async () => {
  await renderConversation([{}, VOICE, {}]);

  const typeLetter = () => fireEvent.changeText(screen.getByLabelText('Message'), 'H');

  expect(await getRenderedSequences(typeLetter)).toEqual([]);
});

test('a playback tick re-renders only the playing bubble', async () => {
  const { audioPlayer } = await renderConversation([VOICE, {}, VOICE], {
    'GET /audio': () => new ArrayBuffer(8),
  });
  fireEvent.press(screen.getAllByRole('button', { name: 'Play voice message' })[0]);
  await flushUpdates();

  const reportProgress = () => audioPlayer.current.onProgress(2000);

  expect(await getRenderedSequences(reportProgress)).toEqual([3]);
});

test('an incoming message re-renders only its neighbour', async () => {
  const { server } = await renderConversation([
    {},
    VOICE,
    { parentId: `${CONVERSATION_ID}/1` },
    {},
  ]);

  expect(await getRenderedSequences(() => server.postMessage(CONVERSATION_ID))).toEqual([4, 5]);
});

test('a finished transcript re-renders only its bubble', async () => {
  const { server } = await renderConversation([{}, { ...VOICE, transcript: null }, {}]);

  const finishTranscript = () => server.changeMessage(CONVERSATION_ID, 2, { transcript: 'Hello' });

  expect(await getRenderedSequences(finishTranscript)).toEqual([2]);
});
