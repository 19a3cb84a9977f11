import { useMemo } from 'react';
import type { ZodType } from 'zod';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getDraftKey } from '../../sync/records';
import { useCurrentSite } from '../sites/useCurrentSite';
import { selectRecords } from './recordsSlice';
import { updateRecords } from './updateRecords';

/**
 * Keeps unfinished input on the device, for the current user and site. A saved draft that no longer
 * matches `schema` counts as none. The functions keep their site, as a send can outlast a switch.
 */
export function useDraft<Draft>(name: string, schema: ZodType<Draft>) {
  const dispatch = useAppDispatch();
  const key = getDraftKey(useCurrentSite().id, name);
  const savedDraft = useAppSelector(state => selectRecords(state).drafts[key]);
  const draft = useMemo(() => schema.safeParse(savedDraft).data, [schema, savedDraft]);

  async function saveDraft(nextDraft: Draft) {
    await dispatch(updateRecords(({ drafts }) => (drafts[key] = nextDraft)));
  }

  async function clearDraft() {
    await dispatch(updateRecords(({ drafts }) => delete drafts[key]));
  }

  return { draft, saveDraft, clearDraft };
}
