import { randomUUID } from 'node:crypto';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { createStoreWrapper } from '../../../dev/testing/createStoreWrapper';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { createSite, SITE_ID } from '../../../dev/testing/factories';
import { getDraftKey } from '../../sync/records';
import { switchSite } from '../sites/sitesThunks';
import { selectRecords } from './recordsSlice';
import { useDraft } from './useDraft';

const countSchema = z.number();
const otherSite = createSite({ id: randomUUID() });

async function renderSavedDraft() {
  const { store } = await createTestStore({ sites: [createSite(), otherSite] });
  const wrapper = createStoreWrapper(store);
  const { result } = renderHook(() => useDraft('count', countSchema), { wrapper });
  await act(() => result.current.saveDraft(1));
  return { store, wrapper, result };
}

describe('useDraft', () => {
  it('belongs to one site', async () => {
    const { store, result } = await renderSavedDraft();

    act(() => store.dispatch(switchSite(otherSite.id)));

    expect(result.current.draft).toBeUndefined();
  });

  it('ignores a saved draft of another shape', async () => {
    const { wrapper } = await renderSavedDraft();

    const { result } = renderHook(() => useDraft('count', z.string()), { wrapper });

    expect(result.current.draft).toBeUndefined();
  });

  it('saves to its own site when a send outlasts a site switch', async () => {
    const { store, result } = await renderSavedDraft();
    const { saveDraft } = result.current;
    act(() => store.dispatch(switchSite(otherSite.id)));

    await act(() => saveDraft(2));

    expect(selectRecords(store.getState()).drafts).toEqual({ [getDraftKey(SITE_ID, 'count')]: 2 });
  });

  it("leaves the new site's draft when a send ends after a site switch", async () => {
    const { store, result } = await renderSavedDraft();
    const { clearDraft } = result.current;
    act(() => store.dispatch(switchSite(otherSite.id)));
    await act(() => result.current.saveDraft(2));

    await act(() => clearDraft());

    expect(result.current.draft).toBe(2);
  });
});
