export type { Services } from './services';
export { ServicesProvider, useServices } from './services-context';
