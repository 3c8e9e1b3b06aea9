import { createCallScenario, OWN_PEER_ID, settle, TARGET } from '@test/call-scenario';

import { ApiError } from '@/shared/api';

import { PHASE_TIMEOUT_MS } from './call-session';

const VIDEO_TARGET = { ...TARGET, video: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap starts one call', async () => {
  const { controller, listSent } = createCallScenario();

  controller.placeCall(TARGET);
  controller.placeCall(TARGET);
  await settle();

  expect(listSent('call:start')).toHaveLength(1);
});

test('the ringback plays until someone answers', async () => {
  const { placeCall, callAudio, server, receiveState } = createCallScenario();
  await placeCall();
  expect(callAudio.state.tone).toBe('ringback');

  server.peerIds.push('peer-9');
  await receiveState();

  expect(callAudio.state.tone).toBeNull();
});

test('hanging up releases the devices, the connections and the audio session', async () => {
  const { placeCall, getSession, webRtc, callAudio } = createCallScenario();
  await placeCall(['peer-9'], VIDEO_TARGET);

  getSession().hangUp();

  expect(webRtc.openTracks.size).toBe(0);
  expect(webRtc.connections[0].connectionState).toBe('closed');
  expect(callAudio.state.isStarted).toBe(false);
});

test('hanging up during the permission prompt calls nobody', async () => {
  const { controller, getSession, webRtc, listSent } = createCallScenario();

  controller.placeCall(VIDEO_TARGET);
  getSession().hangUp();
  await settle();

  expect(listSent('call:start')).toEqual([]);
  expect(webRtc.openTracks.size).toBe(0);
});

test('hanging up before the admission arrives cancels the call', async () => {
  const { placeCall, socket, server, getSession } = createCallScenario();
  const admit = socket.handlers['call:start'];
  socket.handlers['call:start'] = () => {
    getSession().hangUp();
    return admit();
  };

  await placeCall();

  expect(server.peerIds).toEqual([]);
});

test('a hang-up that the server failed to store is repeated', async () => {
  const { placeCall, socket, server, getSession } = createCallScenario();
  await placeCall(['peer-8', 'peer-9']);
  socket.handlers['call:end'] = jest.fn(socket.handlers['call:end']).mockImplementationOnce(() => {
    throw new ApiError('unavailable');
  });

  getSession().hangUp();
  await settle();

  expect(server.peerIds).toEqual(['peer-8', 'peer-9']);
});

test('a call that starts after its request timed out is cancelled', async () => {
  const { placeCall, socket, server, receiveState } = createCallScenario();
  socket.handlers['call:start'] = () => {
    throw new ApiError('timeout');
  };
  await placeCall();

  server.peerIds.push(OWN_PEER_ID);
  await receiveState();

  expect(server.peerIds).toEqual([]);
});

test('a refused microphone calls nobody', async () => {
  const { placeCall, webRtc, getState, listSent } = createCallScenario();
  webRtc.permissions.microphone = false;

  await placeCall();

  expect(getState().outcome).toBe('microphoneRefused');
  expect(listSent('call:start')).toEqual([]);
});

test('a refused camera still starts the call', async () => {
  const { placeCall, webRtc, listSent } = createCallScenario();
  webRtc.permissions.camera = false;

  await placeCall([], VIDEO_TARGET);

  expect(listSent('call:start')).toMatchObject([{ video: true, cameraOn: false }]);
});

test('a full call ends with its own outcome', async () => {
  const { placeCall, socket, getState } = createCallScenario();
  socket.handlers['call:start'] = () => {
    throw new ApiError('call_full');
  };

  await placeCall();

  expect(getState().outcome).toBe('full');
});

test('muting on the system screen silences the microphone and tells the others', async () => {
  const { placeCall, systemCalls, getSession, listSent } = createCallScenario();
  await placeCall(['peer-9']);

  systemCalls.performAction({ type: 'mute', callId: 'call', muted: true });

  expect(getSession().media.microphone.enabled).toBe(false);
  expect(listSent('call:update')).toMatchObject([{ muted: true }]);
});

test('switching cameras sends the other one and closes the first', async () => {
  const { placeCall, getSession, webRtc } = createCallScenario();
  await placeCall(['peer-9'], VIDEO_TARGET);

  await getSession().media.switchCamera();
  await settle();

  expect(webRtc.connections[0].senders[1].track.label).toBe('environment');
  expect([...webRtc.openTracks].map(({ label }) => label)).toEqual(['microphone', 'environment']);
});

test('a stale state event is ignored', async () => {
  const { placeCall, receiveState, getState } = createCallScenario();
  await placeCall(['peer-9']);

  await receiveState({ revision: 0, participants: [] });

  expect(getState().peers).toHaveLength(1);
});

test('a call that cannot reconnect ends', async () => {
  const { placeCall, webRtc, network, getState } = createCallScenario();
  await placeCall(['peer-9']);
  webRtc.connections[0].setConnectionState('connected');

  network.setOnline(false);
  await settle(PHASE_TIMEOUT_MS);

  expect(getState().outcome).toBe('connectionLost');
});

test('removal from the group ends the call', async () => {
  const { placeCall, socket, getState } = createCallScenario();
  await placeCall(['peer-8', 'peer-9']);

  socket.receive('membership:changed', { conversationId: TARGET.conversationId, isMember: false });

  expect(getState().phase).toBe('ended');
});

test('signing out ends the call on the system screen', async () => {
  const { placeCall, stop, systemCalls } = createCallScenario();
  await placeCall(['peer-9']);

  stop();

  expect(systemCalls.reportEnded).toHaveBeenCalledWith('call', 'ended');
});
