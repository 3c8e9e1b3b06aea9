export type { ServerEventName, ServerEvents } from './events';
export { type ConnectionStatus, createSocket, Realtime } from './realtime';
