import { useEffect, useEffectEvent } from 'react';

import { useCalls } from '@/features/calls';
import { combineCleanups } from '@/shared/lib/listener-set';
import { useServices } from '@/shared/services';
import type { PushNotification } from '@/shared/services/push';
import { useAccount } from '@/shared/session';

import { startPushRegistration } from '../lib/push-registration';
import type { Topic } from '../lib/topic';

type TopicHandler = (topic: Topic) => void;

/** Registers the device and dispatches its notifications. Does nothing without a `PushService`. */
export function usePush(handlers: Record<'onReceive' | 'onTap', TopicHandler>): void {
  const account = useAccount();
  const calls = useCalls();
  const { push } = useServices();

  const dispatchNotification = useEffectEvent(
    (handlerName: keyof typeof handlers, { recipientId, data }: PushNotification) => {
      // The system keeps showing the notifications of an account that has since signed out.
      if (recipientId !== account.accountId) return;
      if (data.kind === 'call') void calls.synchronize();
      else handlers[handlerName](data);
    },
  );

  useEffect(() => {
    if (!push) return;
    return combineCleanups(
      startPushRegistration(account, push),
      push.onReceive((notification) => dispatchNotification('onReceive', notification)),
      push.onTap((notification) => dispatchNotification('onTap', notification)),
    );
  }, [account, push]);
}
