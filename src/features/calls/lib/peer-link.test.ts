import { createCallScenario, settle, TARGET } from '@test/call-scenario';

import { RECOVERY_INTERVAL_MS } from './peer-link';

/** Our peer id sorts between these two. */
const IMPOLITE_PEER = 'peer-1';
const POLITE_PEER = 'peer-9';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('only one side of each pair sends the first offer', async () => {
  const { placeCall, listSent } = createCallScenario();

  await placeCall([IMPOLITE_PEER, POLITE_PEER]);

  expect(listSent('call:offer')).toMatchObject([{ toPeerId: POLITE_PEER }]);
});

test('two candidates that arrive before the offer are both applied', async () => {
  const { placeCall, receiveSignal, webRtc } = createCallScenario();
  const candidates = ['first', 'second'].map((candidate) => ({ candidate, sdpMLineIndex: 0 }));
  await placeCall([IMPOLITE_PEER]);

  for (const candidate of candidates) await receiveSignal('call:ice', IMPOLITE_PEER, candidate);
  await receiveSignal('call:offer', IMPOLITE_PEER);

  expect(webRtc.connections[0].candidates).toEqual(candidates);
});

test('an offer that arrives before its sender is listed is answered', async () => {
  const { placeCall, receiveSignal, receiveState, server, listSent } = createCallScenario();
  await placeCall();

  await receiveSignal('call:offer', IMPOLITE_PEER);
  server.peerIds.push(IMPOLITE_PEER);
  await receiveState();

  expect(listSent('call:answer')).toMatchObject([{ toPeerId: IMPOLITE_PEER }]);
});

test('the impolite side ignores an offer that crosses its own', async () => {
  const { placeCall, receiveSignal, listSent } = createCallScenario();
  await placeCall([POLITE_PEER]);

  await receiveSignal('call:offer', POLITE_PEER);

  expect(listSent('call:answer')).toEqual([]);
});

test('the polite side answers an offer that crosses its own', async () => {
  const { placeCall, receiveSignal, getSession, listSent } = createCallScenario();
  await placeCall([IMPOLITE_PEER]);
  await receiveSignal('call:offer', IMPOLITE_PEER);
  await getSession().media.openCamera();
  await settle();

  await receiveSignal('call:offer', IMPOLITE_PEER);

  expect(listSent('call:offer')).toHaveLength(1);
  expect(listSent('call:answer')).toHaveLength(2);
});

test('an unanswered offer is sent again', async () => {
  const { placeCall, listSent } = createCallScenario();
  await placeCall([POLITE_PEER]);

  await settle(RECOVERY_INTERVAL_MS);

  expect(listSent('call:offer')).toHaveLength(2);
});

test('a failed connection restarts ICE', async () => {
  const { placeCall, receiveSignal, webRtc } = createCallScenario();
  await placeCall([POLITE_PEER]);
  await receiveSignal('call:answer', POLITE_PEER);

  webRtc.connections[0].setConnectionState('failed');
  await settle();

  expect(webRtc.connections[0].iceRestartCount).toBe(1);
});

test('a connected link is left alone', async () => {
  const { placeCall, receiveSignal, webRtc, listSent } = createCallScenario();
  await placeCall([POLITE_PEER]);
  await receiveSignal('call:answer', POLITE_PEER);
  webRtc.connections[0].setConnectionState('connected');

  await settle(10 * RECOVERY_INTERVAL_MS);

  expect(listSent('call:offer')).toHaveLength(1);
});

test('video quality falls as people join', async () => {
  const { placeCall, receiveSignal, receiveState, server, webRtc } = createCallScenario();
  await placeCall([POLITE_PEER], { ...TARGET, video: true });
  await receiveSignal('call:answer', POLITE_PEER);
  const videoSender = webRtc.connections[0].senders[1];
  const [{ maxBitrate }] = videoSender.encodings;

  server.peerIds.push('peer-8');
  await receiveState();

  expect(videoSender.encodings[0].maxBitrate).toBeLessThan(maxBitrate);
});
