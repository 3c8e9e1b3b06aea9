import { EventEmitter } from 'node:events';

import type { Socket } from 'socket.io-client';

import { ApiError } from '@/shared/api';

/** Returns the acknowledgement's data, or throws an `ApiError` to refuse. */
type EventHandler = (payload: never) => unknown;

/** The part of a Socket.IO client that `Realtime` uses, with the server's side as methods. */
export class FakeSocket extends EventEmitter {
  connected = false;
  id?: string;
  connectionCount = 0;
  /** While set, connecting fails with this error. */
  connectError?: Error;
  readonly handlers: Record<string, EventHandler> = {};
  readonly sentEvents: { event: string; payload: unknown }[] = [];
  private readonly pendingRejections = new Set<(error: Error) => void>();

  constructor() {
    super();
    this.setMaxListeners(0);
  }

  connect(): void {
    this.connectionCount += 1;
    if (this.connectError) {
      this.emit('connect_error', this.connectError);
      return;
    }
    this.connected = true;
    this.id = `connection-${this.connectionCount}`;
    this.emit('connect');
  }

  disconnect(): void {
    if (!this.connected) return;
    this.connected = false;
    this.id = undefined;
    this.emit('disconnect');
    this.pendingRejections.forEach((reject) => reject(new Error('Socket has been disconnected')));
  }

  /** Delivers a server event, which is lost while disconnected. */
  receive(event: string, payload: unknown): void {
    if (this.connected) this.emit(event, payload);
  }

  timeout(timeoutMs: number) {
    return {
      emitWithAck: async (event: string, payload: unknown) => {
        this.sentEvents.push({ event, payload });
        let rejectRequest!: (error: Error) => void;
        const failure = new Promise<never>((_, reject) => (rejectRequest = reject));
        const timer = setTimeout(() => rejectRequest(new Error('Timed out')), timeoutMs);
        this.pendingRejections.add(rejectRequest);
        try {
          return await Promise.race([failure, this.acknowledge(event, payload)]);
        } finally {
          clearTimeout(timer);
          this.pendingRejections.delete(rejectRequest);
        }
      },
    };
  }

  asSocket(): Socket {
    return this as unknown as Socket;
  }

  private async acknowledge(event: string, payload: unknown) {
    try {
      return { data: (await this.handlers[event]?.(payload as never)) ?? null };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { error: { code: error.code, message: error.message } };
    }
  }
}
