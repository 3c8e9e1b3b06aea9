import type { TabParamList } from '@/shared/navigation';

export function useTabBadges(): Partial<Record<keyof TabParamList, number>> {
  return {};
}
