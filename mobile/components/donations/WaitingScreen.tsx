import type { ReactElement } from 'react';
import { ErrorState, Screen } from '@/components/common';
import { FormSkeleton } from '@/components/skeletons';
import type { Read } from '@/store/api';

interface WaitingScreenProps {
  title: string;
  queries: Read<unknown>[];
}

/** Stands in for a form until every reply that it needs has come. */
export function WaitingScreen({ title, queries }: WaitingScreenProps): ReactElement {
  const failed = queries.filter(({ error, isFetching }) => error && !isFetching);
  return (
    <Screen title={title}>
      {failed[0] ? (
        <ErrorState error={failed[0].error} onRetry={() => failed.map((query) => query.refetch())} />
      ) : (
        <FormSkeleton fields={5} />
      )}
    </Screen>
  );
}
