import type { RootState } from '../../store';
import { getSavedQueryKey } from '../../sync/savedQueries';
import { selectRecords } from './recordsSlice';

/** An RTK Query endpoint. `select` is named only so that the type of its data can be inferred. */
export interface SavedEndpoint<Arg, Data> {
  name: string;
  select(arg: Arg): (state: never) => { data?: Data };
}

export function selectSavedQuery<Arg, Data>(
  state: RootState,
  endpoint: SavedEndpoint<Arg, Data>,
  arg: NoInfer<Arg>,
): Data | undefined {
  const savedQuery = selectRecords(state).savedQueries[getSavedQueryKey(endpoint, arg)];
  return savedQuery?.data as Data | undefined;
}
