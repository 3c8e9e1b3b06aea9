import { OWN_ID } from '@test/builders';
import { createCallScenario, RING, settle } from '@test/call-scenario';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a ring from both the socket and push shows the system screen once', async () => {
  const { ring, controller, systemCalls, callAudio } = createCallScenario();

  await ring();
  controller.synchronize();
  await settle();

  expect(systemCalls.showIncoming.mock.calls).toEqual([
    [{ id: 'call', name: 'Lucía', video: false }],
  ]);
  expect(callAudio.state.tone).toBeNull();
});

test('the app plays the ringtone when there is no system screen', async () => {
  const { ring, callAudio } = createCallScenario({ hasSystemScreen: false });

  await ring();

  expect(callAudio.state.tone).toBe('ringtone');
});

test('a ring that arrives after the call was missed does not ring', async () => {
  const { socket, getSession } = createCallScenario();

  socket.receive('call:ring', RING);
  await settle();

  expect(getSession()).toBeNull();
});

test('ringing stops by its deadline when the network drops', async () => {
  const { ring, network, systemCalls } = createCallScenario();
  await ring();
  network.setOnline(false);

  await settle(45_000);

  expect(systemCalls.reportEnded).toHaveBeenCalledWith('call', 'unanswered');
});

test('ringing stops when a reconnect shows that the caller cancelled', async () => {
  const { ring, network, server, getState } = createCallScenario();
  await ring();
  network.setOnline(false);
  Object.assign(server, { peerIds: [], rings: [] });

  network.setOnline(true);
  await settle();

  expect(getState().outcome).toBe('missed');
});

test('ringing stops when another device answers', async () => {
  const { ring, receiveState, systemCalls } = createCallScenario();
  await ring();

  await receiveState({ respondedIds: [OWN_ID] });

  expect(systemCalls.reportEnded).toHaveBeenCalledWith('call', 'answeredElsewhere');
});

test('a declined call does not ring again when the decline was lost', async () => {
  const { ring, getSession, systemCalls } = createCallScenario();
  await ring();

  getSession().hangUp();
  await ring();

  expect(systemCalls.showIncoming).toHaveBeenCalledTimes(1);
});

test('the system screen declines', async () => {
  const { ring, systemCalls, listSent } = createCallScenario();
  await ring();

  systemCalls.performAction({ type: 'end', callId: 'call' });

  expect(listSent('call:end')).toEqual([{ callId: 'call', peerId: null }]);
});

test('an answer in the app joins once, although the system echoes it', async () => {
  const { ring, getSession, systemCalls, listSent } = createCallScenario();
  await ring();

  void getSession().join();
  systemCalls.performAction({ type: 'answer', callId: 'call' });
  await settle();

  expect(systemCalls.reportAnswered).toHaveBeenCalledTimes(1);
  expect(listSent('call:join')).toHaveLength(1);
});

test('an answer on the system screen waits for the socket', async () => {
  const { ring, socket, systemCalls, getState } = createCallScenario();
  await ring();
  socket.disconnect();

  systemCalls.performAction({ type: 'answer', callId: 'call' });
  await settle(5000);

  expect(getState().phase).toBe('connecting');
});

test('recording and playback are suspended from the ring to the end', async () => {
  const { ring, otherAudio, receiveState } = createCallScenario();

  await ring();
  expect(otherAudio.isSuspended).toBe(true);
  await receiveState({ state: 'missed', endReason: 'cancelled' });

  expect(otherAudio.isSuspended).toBe(false);
});
