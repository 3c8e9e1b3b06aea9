import type { Services } from '@/shared/services';

export function createBrowserServices(serverUrl: string): Services {
  return {
    serverUrl,
  };
}
