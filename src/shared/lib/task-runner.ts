import { getBackoffDelay } from './backoff';

interface TaskState {
  isRunning: boolean;
  isRerunRequested: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/**
 * Runs `task` at most once at a time per key. Requests made during a run coalesce into one more
 * run, and a run that rejects is repeated with backoff until it resolves.
 */
export class TaskRunner {
  private readonly states = new Map<string, TaskState>();

  constructor(private readonly task: (key: string) => Promise<void>) {}

  /** Requests a run. One that is waiting for its retry keeps its backoff delay. */
  schedule(key: string): void {
    const existing = this.states.get(key);
    if (existing) {
      existing.isRerunRequested = true;
      return;
    }
    const state: TaskState = { isRunning: false, isRerunRequested: false, failureCount: 0 };
    this.states.set(key, state);
    void this.runTask(key, state);
  }

  isScheduled(key: string): boolean {
    return this.states.has(key);
  }

  /** Resets every backoff and retries immediately, for when the connection has returned. */
  retryAll(): void {
    for (const [key, state] of [...this.states]) {
      state.failureCount = 0;
      if (!state.isRunning) void this.runTask(key, state);
    }
  }

  /** Drops all scheduled runs. A run in progress finishes but is not repeated. */
  cancelAll(): void {
    this.states.forEach((state) => clearTimeout(state.retryTimer));
    this.states.clear();
  }

  private async runTask(key: string, state: TaskState): Promise<void> {
    clearTimeout(state.retryTimer);
    state.isRunning = true;
    state.isRerunRequested = false;
    try {
      await this.task(key);
      state.failureCount = 0;
    } catch {
      state.failureCount += 1;
    }
    state.isRunning = false;

    if (this.states.get(key) !== state) return;
    if (state.failureCount > 0) {
      const delay = getBackoffDelay(state.failureCount);
      state.retryTimer = setTimeout(() => void this.runTask(key, state), delay);
    } else if (state.isRerunRequested) {
      void this.runTask(key, state);
    } else {
      this.states.delete(key);
    }
  }
}
