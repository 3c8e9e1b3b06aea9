import type { components } from '@/generated/api';

/** What the server hands to the push gateway for one recipient. */
export type PushNotification = components['schemas']['PushNotification'];

type PushHandler = (notification: PushNotification) => void;

/** The device's end of a push network. `onReceive` and `onTap` return the unsubscribe function. */
export interface PushService {
  /** Asks for permission if needed. Resolves to the device's token, or to null if refused. */
  register(): Promise<string | null>;
  /** Reports a notification that arrives while the app runs. The system must not show it too. */
  onReceive(handler: PushHandler): () => void;
  /** Reports a tap. One that came before any handler, such as at launch, goes to the first. */
  onTap(handler: PushHandler): () => void;
}
