import type { Services } from '@/shared/services';

export function createNativeServices(serverUrl: string): Services {
  return {
    serverUrl,
  };
}
