import { useCallback, useMemo } from 'react';
import type { ZodType } from 'zod';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getDraftKey } from '../../sync/records';
import { selectDraft } from './recordsSelectors';
import { updateRecords } from './updateRecords';

type DraftUpdate<Draft> = Draft | ((previous: Draft | undefined) => Draft);

/**
 * Keeps unfinished input on the device, for the current user and site. A saved draft that no longer
 * matches `schema` counts as none. Pass a function to `saveDraft` to build on a write in progress.
 */
export function useDraft<Draft>(name: string, schema: ZodType<Draft>) {
  const dispatch = useAppDispatch();
  const savedDraft = useAppSelector(state => selectDraft(state, name));
  const draft = useMemo(() => schema.safeParse(savedDraft).data, [schema, savedDraft]);

  const saveDraft = useCallback(
    (update: DraftUpdate<Draft>) =>
      dispatch(
        updateRecords(({ drafts }, { siteId }) => {
          const key = getDraftKey(siteId, name);
          drafts[key] =
            update instanceof Function ? update(schema.safeParse(drafts[key]).data) : update;
        }),
      ),
    [dispatch, name, schema],
  );

  const clearDraft = useCallback(
    () =>
      dispatch(
        updateRecords(({ drafts }, { siteId }) => {
          delete drafts[getDraftKey(siteId, name)];
        }),
      ),
    [dispatch, name],
  );

  return { draft, saveDraft, clearDraft };
}
