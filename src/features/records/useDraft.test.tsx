import { randomUUID } from 'node:crypto';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { createStoreWrapper } from '../../../dev/testing/createStoreWrapper';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { createSite } from '../../../dev/testing/factories';
import { enqueue } from '../queue/queueThunks';
import { switchSite } from '../sites/sitesThunks';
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
  it('builds each update on the one before, also while that is being written', async () => {
    const { result } = await renderSavedDraft();
    const increment = () => result.current.saveDraft((count = 0) => count + 1);

    await act(() => Promise.all([increment(), increment()]));

    expect(result.current.draft).toBe(3);
  });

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

  it('is cleared by the queue entry that replaces it', async () => {
    const { store, result } = await renderSavedDraft();
    const entry = { kind: 'cartUpdate' as const, sequenceKey: 'any', payload: { changes: [] } };

    await act(() => store.dispatch(enqueue({ ...entry, clearedDraftName: 'count' })));

    expect(result.current.draft).toBeUndefined();
  });
});
