import type { ReactElement, ReactNode } from 'react';
import { RowsSkeleton } from '@/components/skeletons';
import type { Read } from '@/store/api';
import { ErrorState } from '../feedback/EmptyState';
import { CachedAt } from '../feedback/Offline';
import { StaleNotice } from './StaleNotice';

interface QueryViewProps<Data> {
  /** The result of a `useQuery`. */
  query: Read<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A skeleton, an error with Retry, or the reply. */
export function QueryView<Data extends object>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { currentData, refetch } = query;
  const error = query.isFetching ? undefined : query.error;
  if (!currentData) return error ? <ErrorState error={error} onRetry={refetch} /> : <>{skeleton}</>;
  return (
    <>
      <StaleNotice error={error} onRetry={refetch} />
      <CachedAt time={currentData.cachedAt} />
      {children(currentData)}
    </>
  );
}
