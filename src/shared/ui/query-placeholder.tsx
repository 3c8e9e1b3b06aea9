import type { ReactNode } from 'react';

import { getErrorCode } from '@/shared/api';

import { SkeletonRows } from './skeleton';
import { ErrorState, OfflineState } from './states';

type QueryPlaceholderProps = {
  query: { error: unknown; refetch: () => unknown };
  compact?: boolean;
  skeleton?: ReactNode;
};

/** The loading, offline or error state of a query that has no data yet. */
export function QueryPlaceholder({
  query: { error, refetch },
  compact,
  skeleton = <SkeletonRows count={compact ? 3 : 5} />,
}: QueryPlaceholderProps) {
  if (!error) return skeleton;
  if (getErrorCode(error) === 'offline') return <OfflineState compact={compact} />;
  return <ErrorState error={error} onRetry={refetch} compact={compact} />;
}
