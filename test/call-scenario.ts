import { jest } from '@jest/globals';

import { CallController } from '@/features/calls/lib/call-controller';
import type { Schemas } from '@/shared/api';
import type { SystemCallTexts } from '@/shared/services/system-calls';

import { OWN_ID } from './builders';
import { createFakeCallAudio, createFakeSystemCalls, createFakeWebRtc } from './fake-call-services';
import { createTestAccount } from './test-account';

type Call = Schemas['CallResponse'];

export const OWN_PEER_ID = 'peer-5';
export const TARGET = { conversationId: 'conversation', title: 'Lucía', video: false };
export const RING: Schemas['CallRing'] = {
  callId: 'call',
  conversationId: 'conversation',
  callerId: 'user-peer-9',
  callerName: 'Lucía',
  groupName: null,
  video: false,
  remainingMs: 45_000,
};

/** Runs every pending promise, and the timers that are due within `durationMs`. */
export const settle = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** A controller under fake timers, and the server's side of one call. */
export function createCallScenario({ hasSystemScreen = true } = {}) {
  let revision = 0;
  const server = { peerIds: [] as string[], rings: [] as Schemas['CallRing'][] };

  function buildCall(changes: Partial<Call> = {}): Call {
    const participants = server.peerIds.map((peerId) => ({
      peerId,
      userId: peerId === OWN_PEER_ID ? OWN_ID : `user-${peerId}`,
      muted: false,
      cameraOn: false,
    }));
    return {
      id: 'call',
      conversationId: 'conversation',
      roomName: 'call:call',
      startedBy: RING.callerId,
      video: false,
      state: participants.length > 1 ? 'active' : 'ringing',
      endReason: null,
      revision: ++revision,
      startedAt: '2027-01-11T09:00:00Z',
      endedAt: null,
      durationSeconds: 0,
      participants,
      respondedIds: participants.map(({ userId }) => userId),
      ...changes,
    };
  }

  const { account, socket, services } = createTestAccount({
    routes: {
      'GET /calls': () => ({
        items: server.peerIds.length > 0 ? [buildCall()] : [],
        rings: server.rings,
      }),
    },
  });
  socket.handlers['call:update'] = () => buildCall();
  socket.handlers['call:end'] = () => {
    server.peerIds = server.peerIds.filter((peerId) => peerId !== OWN_PEER_ID);
    return null;
  };
  socket.handlers['call:start'] = socket.handlers['call:join'] = () => {
    server.peerIds.push(OWN_PEER_ID);
    return { call: buildCall(), iceServers: [] };
  };

  const devices = {
    webRtc: createFakeWebRtc(),
    callAudio: createFakeCallAudio(),
    systemCalls: createFakeSystemCalls({ isAvailable: hasSystemScreen }),
  };
  const otherAudio = { isSuspended: false };
  const controller = new CallController({
    ...account,
    services: { ...services, ...devices, createId: () => OWN_PEER_ID },
    suspendOtherAudio() {
      otherAudio.isSuspended = true;
      return () => void (otherAudio.isSuspended = false);
    },
  });
  const stop = controller.start();
  controller.connectSystemScreen({} as SystemCallTexts);

  async function receiveState(changes: Partial<Call> = {}) {
    socket.receive('call:state', buildCall(changes));
    await settle();
  }

  return {
    ...devices,
    controller,
    stop,
    socket,
    server,
    otherAudio,
    network: services.network,
    receiveState,
    getSession: () => controller.state.getState().session,
    getState: () => controller.state.getState().session?.state.getState(),
    listSent: (name: string) =>
      socket.sentEvents.filter(({ event }) => event === name).map(({ payload }) => payload),

    async ring(changes: Partial<Schemas['CallRing']> = {}) {
      server.peerIds = ['peer-9'];
      server.rings = [{ ...RING, ...changes }];
      socket.receive('call:ring', server.rings[0]);
      await settle();
    },

    /** Places a call that `peerIds` are in. An id below `OWN_PEER_ID` sends the first offer. */
    async placeCall(peerIds: string[] = [], target = TARGET) {
      await settle();
      server.peerIds = [...peerIds];
      controller.placeCall(target);
      await settle();
    },

    async receiveSignal(name: string, fromPeerId: string, fields: object = { sdp: 'remote' }) {
      socket.receive(name, { callId: 'call', fromPeerId, ...fields });
      await settle();
    },
  };
}
