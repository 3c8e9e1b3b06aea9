import { NativeModules, Platform } from 'react-native';

const TEXTS = { channelName: 'Calls', ongoingCall: 'Call in progress' };
const CALL = { id: 'call-id', name: '112', video: true };
const isIos = Platform.OS === 'ios';

// The library's own JavaScript runs, so the tests see the arguments that native code gets.
const nativeMethods = {};
NativeModules.RNCallKeep = new Proxy(nativeMethods, {
  get: (methods, name) => (methods[name] ??= jest.fn()),
});
jest.mock('react-native-webrtc', () => ({ RTCAudioSession: {} }));
const { RNCallKeep } = NativeModules;
const { DeviceEventEmitter } = require('react-native');
const { createSystemCalls } = require('./system-calls');

test('registers without a prompt', () => {
  createSystemCalls().start(TEXTS, jest.fn())();

  expect(isIos ? RNCallKeep.setup : RNCallKeep.registerPhoneAccount).toHaveBeenCalledTimes(1);
  expect(RNCallKeep.checkPhoneAccountPermission).not.toHaveBeenCalled();
});

test('never dials a conversation name as a number', () => {
  createSystemCalls().showOutgoing(CALL);

  expect(RNCallKeep.startCall.mock.lastCall.slice(0, 3)).toEqual(['call-id', 'Murmo', '112']);
});

test('shows an incoming call with its name and video flag', () => {
  createSystemCalls().showIncoming(CALL);

  expect(RNCallKeep.displayIncomingCall.mock.lastCall).toEqual(
    isIos
      ? ['call-id', 'Murmo', 'generic', true, '112', false, false, false, false]
      : ['call-id', 'Murmo', '112', true],
  );
});

test.each([
  ['RNCallKeepPerformAnswerCallAction', {}, { type: 'answer' }],
  ['RNCallKeepPerformEndCallAction', {}, { type: 'end' }],
  ['RNCallKeepDidPerformSetMutedCallAction', { muted: true }, { type: 'mute', muted: true }],
])('reports the native event %s', (eventName, fields, expected) => {
  const onAction = jest.fn();
  const stop = createSystemCalls().start(TEXTS, onAction);

  DeviceEventEmitter.emit(eventName, { callUUID: 'call-id', ...fields });
  stop();

  expect(onAction.mock.calls).toEqual([[{ callId: 'call-id', ...expected }]]);
});
