import { useUnreadTotal } from '@/features/conversations';
import { useIncomingRequestCount } from '@/features/friends';
import type { TabParamList } from '@/shared/navigation';

export function useTabBadges(): Partial<Record<keyof TabParamList, number>> {
  return { Chats: useUnreadTotal(), People: useIncomingRequestCount() };
}
