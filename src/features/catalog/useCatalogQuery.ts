import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Database } from '../../platform/database';
import { toFailure, type Failure } from '../../services/AppError';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { selectCatalog, type CatalogTable } from './catalogSlice';
import { readCatalog } from './readCatalog';

type Read<Data> = (database: Database) => Promise<Data>;

interface Answer<Data> {
  read?: Read<Data>;
  data?: Data;
  error?: Failure;
}

/**
 * Runs `read`, which must be memoized, and again whenever a sync changes `table`. As in RTK Query,
 * `data` is the latest result and `currentData` is that of the present `read` only.
 */
export function useCatalogQuery<Data>(table: CatalogTable, read: Read<Data>) {
  const dispatch = useAppDispatch();
  const siteId = useAppSelector(selectCurrentSiteId);
  const revision = useAppSelector(state => selectCatalog(state).revisions[table]);
  const [retryCount, setRetryCount] = useState(0);
  const [answer, setAnswer] = useState<Answer<Data>>({});

  useEffect(() => {
    let isCurrent = true;
    dispatch(readCatalog(read)).then(
      data => isCurrent && setAnswer({ read, data }),
      (error: unknown) => isCurrent && setAnswer({ read, error: toFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, read, siteId, revision, retryCount]);

  const refetch = useCallback(() => setRetryCount(count => count + 1), []);
  const isFetching = answer.read !== read;
  return {
    data: answer.data,
    currentData: isFetching ? undefined : answer.data,
    isLoading: isFetching && answer.data === undefined,
    isFetching,
    error: answer.error,
    refetch,
  };
}
