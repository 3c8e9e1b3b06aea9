import { isTransientError } from '@/shared/api';
import { combineCleanups } from '@/shared/lib/listener-set';
import { TaskRunner } from '@/shared/lib/task-runner';
import type { PushService } from '@/shared/services/push';
import type { Account } from '@/shared/session';

const TASK_KEY = 'token';

/** Gives the device's token to the server, and retries until the returned function is called. */
export function startPushRegistration({ api, realtime }: Account, push: PushService): () => void {
  // The app works without push, so a refusal and a failure are both silent.
  const tokenRequest = push.register().catch(() => null);
  const uploads: TaskRunner = new TaskRunner(async () => {
    const token = await tokenRequest;
    if (token === null || !uploads.isScheduled(TASK_KEY)) return;
    try {
      await api.put('/push-token', { body: { token } });
    } catch (error) {
      if (isTransientError(error)) throw error;
    }
  });
  uploads.schedule(TASK_KEY);
  return combineCleanups(
    realtime.onResync(() => uploads.retryAll()),
    () => uploads.cancelAll(),
  );
}
