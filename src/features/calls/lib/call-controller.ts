import { createStore } from 'zustand/vanilla';

import type { ApiClient, Schemas } from '@/shared/api';
import { combineCleanups } from '@/shared/lib/listener-set';
import { TaskRunner } from '@/shared/lib/task-runner';
import type { SystemCallAction, SystemCallTexts } from '@/shared/services/system-calls';

import { CallSession, type CallSessionOptions } from './call-session';
import type { Call, CallTarget } from './call-state';
import { PhoneIntegration, type PhoneIntegrationOptions } from './phone-integration';

type CallControllerOptions = CallSessionOptions & PhoneIntegrationOptions & { api: ApiClient };

type CallControllerState = {
  /** This phone's current or latest call. */
  session: CallSession | null;
  /** The ringing and active calls of the user's conversations. */
  liveCalls: Call[];
};

/** The account's calls: which ones are live, which one rings, and which one this phone is in. */
export class CallController {
  readonly state = createStore<CallControllerState>(() => ({ session: null, liveCalls: [] }));
  private readonly synchronizer = new TaskRunner(() => this.fetchLiveCalls());
  private readonly rungCallIds = new Set<string>();
  /** The newest `call:state` of each call since the current fetch began. */
  private readonly recentEvents = new Map<string, Call>();
  private integration: PhoneIntegration | null = null;
  private usesSystemScreen = false;
  private isStarted = false;

  constructor(private readonly options: CallControllerOptions) {}

  /** Listens until the returned function is called, which also hangs up. */
  start(): () => void {
    const { realtime } = this.options;
    this.isStarted = true;
    this.synchronize();
    return combineCleanups(
      realtime.onResync(() => this.synchronize()),
      realtime.on('call:ring', () => this.synchronize()),
      realtime.on('call:state', (call) => {
        this.receiveCall(call);
        this.leaveIfEnded(call);
      }),
      realtime.on('membership:changed', (event) => this.receiveMembership(event)),
      () => {
        this.isStarted = false;
        this.synchronizer.cancelAll();
        this.getLiveSession()?.end('hungUp');
      },
    );
  }

  /** Accepts actions from the system call screen until the returned function is called. */
  connectSystemScreen(texts: SystemCallTexts): () => void {
    return this.options.services.systemCalls.start(texts, (action) => this.applyAction(action));
  }

  /**
   * Asks the server what is live and what rings. A ring from the socket or from push only
   * triggers this, so one that arrives twice rings once, and one that arrives late does not ring.
   */
  synchronize(): void {
    this.synchronizer.retryAll();
    this.synchronizer.schedule('calls');
  }

  /** Starts a call, or joins `target.callId`. Does nothing during another call. */
  placeCall(target: CallTarget): void {
    if (!this.getLiveSession()) void this.openSession(target).join();
  }

  getLiveSession(): CallSession | null {
    const { session } = this.state.getState();
    return session?.phase === 'ended' ? null : session;
  }

  private openSession(target: CallTarget): CallSession {
    const session = new CallSession(target, this.options);
    session.media.setSpeaker(target.video);
    this.integration = new PhoneIntegration(session, this.options, this.usesSystemScreen);
    // Another call may have been waiting to ring.
    session.state.subscribe(({ phase }, previous) => {
      if (phase === 'ended' && previous.phase !== 'ended' && this.isStarted) this.synchronize();
    });
    this.state.setState({ session });
    return session;
  }

  private async fetchLiveCalls(): Promise<void> {
    const { api, services } = this.options;
    this.usesSystemScreen = await services.systemCalls.isAvailable();
    this.recentEvents.clear();
    const { items, rings } = await api.get('/calls');
    if (!this.isStarted) return;
    this.state.setState({ liveCalls: items });
    this.recentEvents.forEach((call) => this.receiveCall(call));
    items.forEach((call) => this.leaveIfEnded(call));

    const session = this.getLiveSession();
    const isStillRinging = rings.some(({ callId }) => callId === session?.callId);
    if (session?.phase === 'incoming' && !isStillRinging) session.end('missed');
    const ring = rings.find((candidate) => this.canRing(candidate));
    if (ring && !this.getLiveSession()) this.ring(ring);
  }

  private canRing({ callId }: Schemas['CallRing']): boolean {
    const call = this.state.getState().liveCalls.find(({ id }) => id === callId);
    if (!call || this.rungCallIds.has(callId)) return false;
    return !call.respondedIds.includes(this.options.accountId);
  }

  private ring(ring: Schemas['CallRing']): void {
    const { callId, conversationId, video, groupName, callerName } = ring;
    this.rungCallIds.add(callId);
    this.openSession({ callId, conversationId, video, title: groupName ?? callerName, ring });
  }

  private receiveCall(call: Call): void {
    const { liveCalls } = this.state.getState();
    const known = [...liveCalls, ...this.recentEvents.values()].filter(({ id }) => id === call.id);
    if (known.some(({ revision }) => revision > call.revision)) return;
    this.recentEvents.set(call.id, call);
    const others = liveCalls.filter(({ id }) => id !== call.id);
    this.state.setState({ liveCalls: call.endReason ? others : [...others, call] });
  }

  /** The server lists an ended session if its `call:end` failed or its admission timed out. */
  private leaveIfEnded({ id: callId, participants }: Call): void {
    const { session } = this.state.getState();
    if (session?.phase !== 'ended') return;
    const { peerId } = session;
    if (participants.some((participant) => participant.peerId === peerId)) {
      this.options.realtime.notify('call:end', { callId, peerId });
    }
  }

  private receiveMembership({ conversationId, isMember }: Schemas['MembershipEvent']): void {
    const session = this.getLiveSession();
    if (!isMember && session?.target.conversationId === conversationId) session.end('completed');
    this.synchronize();
  }

  private applyAction(action: SystemCallAction): void {
    const session = this.getLiveSession();
    if (session?.callId !== action.callId) return;
    if (action.type === 'mute') this.integration?.muteFromSystem(action.muted);
    else if (action.type === 'answer') this.integration?.answerFromSystem();
    else session.hangUp();
  }
}
