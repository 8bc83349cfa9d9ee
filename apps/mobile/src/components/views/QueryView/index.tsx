import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {ErrorState, LoadingState, OfflineState} from '../States';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** The query's data once there is some, and until then its loading, offline or error state. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.fetchStatus === 'paused') return <OfflineState />;
  return query.error && query.fetchStatus === 'idle' ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}
