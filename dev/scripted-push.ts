import { ListenerSet } from '@/shared/lib/listener-set';
import type { PushNotification, PushService } from '@/shared/services/push';

export interface ScriptedPush extends PushService {
  receive(notification: PushNotification): void;
  tap(notification: PushNotification): void;
}

/** Emits the notifications that a script passes to `receive` and `tap`. A null `token` refuses. */
export function createScriptedPush(token: string | null): ScriptedPush {
  const receiveHandlers = new ListenerSet<[PushNotification]>();
  const pendingTaps: PushNotification[] = [];
  let tapHandler: ((notification: PushNotification) => void) | undefined;

  return {
    register: async () => token,
    onReceive: receiveHandlers.add,
    onTap(handler) {
      tapHandler = handler;
      pendingTaps.splice(0).forEach((notification) => handler(notification));
      return () => (tapHandler = undefined);
    },
    receive: (notification) => receiveHandlers.emit(notification),
    tap(notification) {
      if (tapHandler) tapHandler(notification);
      else pendingTaps.push(notification);
    },
  };
}
