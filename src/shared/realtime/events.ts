import type { Schemas } from '@/shared/api';

export type ServerEvents = Schemas['ServerEvents'];
export type ServerEventName = keyof ServerEvents;

type ClientEvents = Schemas['ClientEvents'];
export type ClientEventName = keyof ClientEvents;
export type ClientPayload<E extends ClientEventName> = ClientEvents[E];
export type AcknowledgementData<E extends ClientEventName> = Schemas['ClientAcknowledgements'][E];
