import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { selectIsOffline } from '../features/connectivity/connectivitySlice';
import { useAppSelector } from '../hooks/useAppSelector';
import { isConnectionFailure, toFailure } from '../services/AppError';
import { getErrorMessage } from '../services/errorMessages';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';

const NOT_FOUND_STATUS = 404;

/** An RTK Query result, or a hook's result with the same fields. */
interface Query<Data> {
  currentData?: Data;
  /** Used only when there is no `currentData` field: RTK Query keeps the last argument's here. */
  data?: Data;
  error?: unknown;
  isFetching?: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton: ReactNode;
  notFound?: { title: string; message: string };
  children(data: Data): ReactNode;
}

interface FailureStateProps extends Pick<QueryViewProps<unknown>, 'notFound'> {
  /** Undefined while a request waits for a connection. */
  error: unknown;
  onRetry(): void;
}

function FailureState({ error, notFound, onRetry }: FailureStateProps) {
  if (!error || isConnectionFailure(error)) {
    return <OfflineState onRetry={onRetry} />;
  }
  if (notFound && toFailure(error).status === NOT_FOUND_STATUS) {
    return <EmptyState icon="file-question-outline" tone="neutral" {...notFound} />;
  }
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}

/** Shows a query's data if it has any, and otherwise its loading, offline or error state. */
export function QueryView<Data>({ query, skeleton, notFound, children }: QueryViewProps<Data>) {
  const isOffline = useAppSelector(selectIsOffline);
  const data = 'currentData' in query ? query.currentData : query.data;
  const error = query.isFetching ? undefined : query.error;

  if (data !== undefined) {
    return children(data);
  }
  // Offline, a request can take the whole timeout to fail.
  if (!error && !isOffline) {
    return skeleton;
  }
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <FailureState error={error} notFound={notFound} onRetry={query.refetch} />
    </ScrollView>
  );
}
