import { buildMessage, buildProfile, CONVERSATION_ID } from '@test/builders';
import { createFakeAudioPlayer, createFakeMicrophone } from '@test/fake-audio-services';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MessagesProvider } from '@/features/messages';
import { useOutbox } from '@/features/outbox';
import { PlaybackProvider } from '@/features/playback';
import { RecorderProvider } from '@/features/recording';

import { Composer } from './composer';

jest.mock('expo-keep-awake');
jest.mock('@/features/outbox', () => ({ useOutbox: jest.fn() }));

const LANGUAGES = [
  { code: 'en', nativeName: 'English', canTranscribe: true },
  { code: 'es', nativeName: 'Español', canTranscribe: true },
];

const sendText = jest.fn();
const sendVoice = jest.fn();
useOutbox.mockReturnValue({ sendText, sendVoice });
beforeEach(() => jest.clearAllMocks());

async function renderComposer({ services: storedServices = undefined, ...initialProps } = {}) {
  const microphone = createFakeMicrophone();
  const audioPlayer = createFakeAudioPlayer();
  const { account, services, socket, close } = createTestAccount({
    services: storedServices,
    routes: {
      'GET /profile': () => buildProfile(),
      'GET /languages': () => ({ items: LANGUAGES }),
    },
  });
  const buildTree = (props) => (
    <MessagesProvider>
      <PlaybackProvider>
        <RecorderProvider>
          <Composer conversationId={CONVERSATION_ID} {...props} />
        </RecorderProvider>
      </PlaybackProvider>
    </MessagesProvider>
  );
  renderWithProviders(buildTree(initialProps), { account, services: { microphone, audioPlayer } });
  await waitFor(() => expect(account.queryClient.isFetching()).toBe(0));
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));

  return {
    ...{ microphone, audioPlayer, services, socket },
    speak: (seconds) => act(async () => microphone.emitTone(seconds)),
    setProps: (props) => act(async () => screen.rerender(buildTree(props))),
    restart() {
      screen.unmount();
      close();
      return renderComposer({ services });
    },
  };
}

const pressControl = (name, role = 'button') =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));
const typeText = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);

const callGesture = (name, ...values) =>
  act(async () => {
    getByGestureTestId('record').handlers[name](...values);
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
const holdButton = () => callGesture('onStart', { absoluteX: 350, absoluteY: 800 });
const releaseButton = () => callGesture('onEnd', {}, true);
const dragBy = (x, y) =>
  callGesture('onTouchesMove', { allTouches: [{ absoluteX: 350 + x, absoluteY: 800 + y }] });
const activateButton = () =>
  act(async () =>
    fireEvent(screen.getByRole('button', { name: 'Record voice message' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    }),
  );

describe('text', () => {
  test('is sent trimmed, as a reply, and clears the field', async () => {
    const parent = { id: 'message-3', sequence: 3 };
    await renderComposer({ parent });
    typeText('  see you at noon \n');

    await pressControl('Send');

    expect(sendText.mock.calls).toEqual([
      [{ conversationId: CONVERSATION_ID, text: 'see you at noon', parent, synthesized: false }],
    ]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('is synthesized while Speak is on', async () => {
    await renderComposer();
    await pressControl('Speak', 'switch');
    typeText('running late');

    await pressControl('Send');

    expect(sendText.mock.lastCall[0].synthesized).toBe(true);
  });

  test('survives a restart', async () => {
    const { restart } = await renderComposer();
    typeText('Save me a seat');

    await restart();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Save me a seat');
  });

  test('over 4,000 characters is kept but cannot be sent', async () => {
    await renderComposer();

    typeText('a'.repeat(4002));

    expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('counts an emoji as one character', async () => {
    await renderComposer();

    typeText('👍🏽'.repeat(4000));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});

describe('holding the microphone button', () => {
  test('sends one message although others arrive meanwhile', async () => {
    const { speak, socket, setProps } = await renderComposer();
    await holdButton();
    for (const sequence of [1, 2, 3]) {
      await speak(2);
      act(() => socket.receive('message:new', buildMessage({ sequence })));
      await setProps({ onSent: jest.fn() });
    }
    act(() => socket.receive('message:update', buildMessage({ sequence: 1, revision: 4 })));

    await releaseButton();

    expect(sendVoice.mock.calls).toMatchObject([[{ durationMs: 6000 }]]);
  });

  test('sends to its own conversation and parent when another is opened at once', async () => {
    const parent = { id: 'message-3', sequence: 3 };
    const { speak, setProps } = await renderComposer({ parent });
    await holdButton();
    await speak(2);

    await releaseButton();
    await setProps({ conversationId: 'conversation-2' });

    expect(sendVoice.mock.calls).toMatchObject([[{ conversationId: CONVERSATION_ID, parent }]]);
  });

  test('for under a second shows "Hold to record"', async () => {
    const { speak } = await renderComposer();
    await holdButton();
    await speak(0.5);

    await releaseButton();

    expect(screen.getByText('Hold to record')).toBeOnTheScreen();
    expect(sendVoice).not.toHaveBeenCalled();
  });

  test('and sliding left cancels', async () => {
    const { speak, microphone } = await renderComposer();
    await holdButton();
    await speak(2);

    await dragBy(-120, -10);
    await releaseButton();

    expect([microphone.isCapturing(), sendVoice.mock.calls]).toEqual([false, []]);
    expect(screen.queryByLabelText('Unsent recording')).toBeNull();
  });

  test('and sliding up keeps recording hands-free', async () => {
    const { speak } = await renderComposer();
    await holdButton();
    await dragBy(-10, -80);
    await speak(3);

    await pressControl('Send');

    expect(sendVoice.mock.calls).toMatchObject([[{ durationMs: 3000 }]]);
  });

  test('keeps a draft when the system takes the touch away', async () => {
    const { speak } = await renderComposer();
    await holdButton();
    await speak(2);

    await callGesture('onEnd', {}, false);

    expect(screen.getByLabelText('Unsent recording')).toBeOnTheScreen();
  });

  test('links to the settings when the microphone is refused', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { microphone } = await renderComposer();
    microphone.permission = 'denied';
    await holdButton();

    await pressControl('Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

test('backgrounding at 12 s leaves a draft that can be sent after a restart', async () => {
  const { speak, services, restart } = await renderComposer();
  await holdButton();
  await speak(12);
  act(() => services.appState.setForeground(false));
  await restart();
  expect(screen.getByText('0:12')).toBeOnTheScreen();

  await pressControl('Send');

  await waitFor(() => expect(sendVoice.mock.calls).toMatchObject([[{ durationMs: 12_000 }]]));
});

describe('the recording language', () => {
  async function chooseSpanish() {
    await pressControl('Recording language: English');
    fireEvent.press(await screen.findByRole('radio', { name: /Español/ }));
  }

  test('is carried by uploads, also after a restart', async () => {
    const { restart } = await renderComposer();
    await chooseSpanish();
    const { speak } = await restart();
    await holdButton();
    await speak(2);

    await releaseButton();

    expect(sendVoice.mock.lastCall[0].language).toBe('es');
  });

  test("stays the profile's in another conversation", async () => {
    const { setProps } = await renderComposer();
    await chooseSpanish();

    await setProps({ conversationId: 'conversation-2' });

    expect(screen.getByRole('button', { name: 'Recording language: English' })).toBeOnTheScreen();
  });
});

describe('with accessibility actions alone', () => {
  async function recordDraft() {
    const composer = await renderComposer();
    await activateButton();
    await composer.speak(2);
    await pressControl('Stop recording');
    return composer;
  }

  test('a recording can be previewed', async () => {
    const { audioPlayer } = await recordDraft();

    await pressControl('Play voice message');

    await waitFor(() => expect(audioPlayer.current?.uri).toMatch(/-none\.wav$/));
  });

  test('a recording can be deleted', async () => {
    await recordDraft();

    await pressControl('Delete recording');
    await pressControl('Delete');

    expect(screen.queryByLabelText('Unsent recording')).toBeNull();
  });

  test('a recording can be sent', async () => {
    await recordDraft();

    await pressControl('Send');

    expect(sendVoice.mock.calls).toMatchObject([[{ durationMs: 2000 }]]);
  });
});

test('the filter picker plays the filter that is tapped', async () => {
  const { audioPlayer } = await renderComposer();
  await pressControl('Voice filter: None');

  fireEvent.press(await screen.findByRole('radio', { name: 'Echo' }));

  await waitFor(() => expect(audioPlayer.current?.uri).toBe('file:///cache/sample-echo.wav'));
});
