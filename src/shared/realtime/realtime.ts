import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import { ApiError, REQUEST_TIMEOUT_MS, type Schemas } from '@/shared/api';
import { getBackoffDelay } from '@/shared/lib/backoff';
import { combineCleanups, ListenerSet } from '@/shared/lib/listener-set';
import type { DataServices } from '@/shared/services/data-services';

import type {
  AcknowledgementData,
  ClientEventName,
  ClientPayload,
  ServerEventName,
  ServerEvents,
} from './events';

export type ConnectionStatus = 'connected' | 'connecting' | 'offline';

type Acknowledgement<Data> = { data: Data; error?: null } | { error: Schemas['ErrorResponse'] };

/** A connection that lasted this long resets the backoff. */
const STABLE_CONNECTION_MS = 2000;

export function createSocket(serverUrl: string, token: string): Socket {
  return io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    forceNew: true,
    autoConnect: false,
    // The library's own reconnection stops after a refusal or a disconnect by the server.
    reconnection: false,
  });
}

/** The account's socket: typed events, acknowledgements and reconnection. */
export class Realtime {
  readonly status = createStore<ConnectionStatus>(() => 'connecting');
  private readonly resyncListeners = new ListenerSet();
  private isStarted = false;
  private failureCount = 0;
  private connectedAt = Infinity;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly socket: Socket,
    private readonly services: Pick<DataServices, 'network' | 'appState'>,
    onUnauthorized: () => void,
  ) {
    this.updateStatus();
    socket.on('connect', () => {
      this.connectedAt = Date.now();
      this.updateStatus();
      this.resyncListeners.emit();
    });
    socket.on('disconnect', () => this.scheduleReconnect());
    socket.on('connect_error', (error: Error & { data?: { code?: string } }) => {
      if (error.data?.code === 'unauthorized') onUnauthorized();
      else this.scheduleReconnect();
    });
  }

  /** Connects, and stays connected until the returned function is called. */
  start(): () => void {
    const { network, appState } = this.services;
    this.isStarted = true;
    this.reconnect();
    return combineCleanups(
      network.subscribe(() => this.reconnect()),
      appState.subscribe(() => {
        if (!appState.isForeground()) return;
        if (this.socket.connected) this.resyncListeners.emit();
        else this.reconnect();
      }),
      () => {
        this.isStarted = false;
        clearTimeout(this.reconnectTimer);
        this.socket.disconnect();
      },
    );
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  /** Subscribes to a server event. Returns the function that unsubscribes. */
  on<E extends ServerEventName>(event: E, listener: (payload: ServerEvents[E]) => void) {
    this.socket.on(event as string, listener);
    return () => void this.socket.off(event as string, listener);
  }

  /** Calls `listener` whenever events may have been missed: on connect and on foreground. */
  onResync(listener: () => void): () => void {
    return this.resyncListeners.add(listener);
  }

  /** Emits an event and resolves to the data of its acknowledgement. Nothing is buffered. */
  async request<E extends ClientEventName>(
    event: E,
    payload: ClientPayload<E>,
  ): Promise<AcknowledgementData<E>> {
    if (!this.socket.connected) throw this.createConnectionError();
    const connectionId = this.socket.id;
    const acknowledgement: Acknowledgement<AcknowledgementData<E>> = await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch(() => {
        if (this.socket.id !== connectionId) throw this.createConnectionError();
        // The server acknowledges every event, so this connection is half-open.
        this.reconnect();
        throw new ApiError('timeout', `No acknowledgement of ${event}`);
      });
    if (acknowledgement.error) {
      throw new ApiError(acknowledgement.error.code, acknowledgement.error.message);
    }
    return acknowledgement.data;
  }

  /** Emits an event whose loss is harmless. */
  notify<E extends ClientEventName>(event: E, payload: ClientPayload<E>): void {
    this.request(event, payload).catch(() => undefined);
  }

  private createConnectionError(): ApiError {
    return new ApiError(this.services.network.isOnline() ? 'unreachable' : 'offline');
  }

  private reconnect(): void {
    this.socket.disconnect();
    clearTimeout(this.reconnectTimer);
    this.updateStatus();
    if (this.isStarted && this.services.network.isOnline()) this.socket.connect();
  }

  private scheduleReconnect(): void {
    const wasStable = Date.now() - this.connectedAt >= STABLE_CONNECTION_MS;
    this.failureCount = wasStable ? 1 : this.failureCount + 1;
    this.connectedAt = Infinity;
    this.updateStatus();
    clearTimeout(this.reconnectTimer);
    if (!this.isStarted) return;
    this.reconnectTimer = setTimeout(() => this.reconnect(), getBackoffDelay(this.failureCount));
  }

  private updateStatus(): void {
    if (!this.services.network.isOnline()) this.status.setState('offline');
    else this.status.setState(this.socket.connected ? 'connected' : 'connecting');
  }
}
