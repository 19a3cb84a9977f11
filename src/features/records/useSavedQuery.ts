import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSavedQuery, type SavedEndpoint } from './recordsSelectors';

/** Fills in a query's result with the copy that `saveForOffline` kept, until there is a fresh one. */
export function useSavedQuery<
  Arg,
  Data,
  Result extends { currentData?: Data; isFetching: boolean },
>(
  result: Result,
  endpoint: SavedEndpoint<Arg, Data>,
  arg: NoInfer<Arg>,
): Omit<Result, 'data' | 'currentData' | 'isLoading'> & {
  data: Data | undefined;
  currentData: Data | undefined;
  isLoading: boolean;
} {
  const data = useAppSelector(
    state => result.currentData ?? selectSavedQuery(state, endpoint, arg),
  );
  return { ...result, data, currentData: data, isLoading: data === undefined && result.isFetching };
}
