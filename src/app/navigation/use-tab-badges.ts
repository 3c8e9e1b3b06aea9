import { useUnreadTotal } from '@/features/conversations';
import { useNewEditionCount } from '@/features/editions';
import { useIncomingRequestCount } from '@/features/friends';
import type { TabParamList } from '@/shared/navigation';

export function useTabBadges(): Partial<Record<keyof TabParamList, number>> {
  return {
    Chats: useUnreadTotal(),
    People: useIncomingRequestCount(),
    Editions: useNewEditionCount(),
  };
}
