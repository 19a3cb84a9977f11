import {
  createCartAllocation,
  createProduct,
  createStorageUnit,
  SITE_ID,
  USER_ID,
} from '../../dev/testing/factories';
import { applyCartEdits, type AllocationEdit } from './cartEdits';
import { getCartItems } from './cartOverlay';
import { listCartEntries, MAXIMUM_ALLOCATION_COUNT } from './cartSequence';
import { createEmptyRecords } from './records';
import { mergeAllocations } from './serverCart';

const stored = createCartAllocation(createProduct(), createStorageUnit(), {
  quantity: 5,
  version: 3,
  updatedBy: 'teammate',
});
const reference = { productId: stored.productId, storageUnitId: stored.storageUnitId };

function setUp() {
  const records = createEmptyRecords();
  mergeAllocations(records, SITE_ID, [stored]);
  const getEntries = () => listCartEntries(records.queueEntries, SITE_ID);
  return {
    records,
    getEntries,
    getPayloads: () => getEntries().map(entry => entry.payload),
    edit: (...edits: Partial<AllocationEdit>[]) =>
      applyCartEdits(
        records,
        { siteId: SITE_ID, userId: USER_ID },
        edits.map(edit => ({ ...reference, quantity: 1, ...edit })),
      ),
  };
}

describe('applyCartEdits', () => {
  it('merges edits that were never sent', () => {
    const { edit, getPayloads } = setUp();

    edit({ quantity: 6 });
    edit({ quantity: 7 });

    expect(getPayloads()).toEqual([{ changes: [{ ...reference, quantity: 7, baseVersion: 3 }] }]);
  });

  it('leaves a sent entry unchanged', () => {
    const { edit, getEntries, getPayloads } = setUp();
    edit({ quantity: 6 });
    getEntries()[0]!.attemptCount = 1;

    edit({ quantity: 7 });

    expect(getPayloads()).toMatchObject([
      { changes: [{ quantity: 6 }] },
      { changes: [{ quantity: 7 }] },
    ]);
  });

  it('queues nothing for an edit that was undone', () => {
    const { edit, getEntries } = setUp();

    edit({ quantity: 6 });
    edit({ quantity: 5 });

    expect(getEntries()).toEqual([]);
  });

  it('keeps its base when a newer version arrives underneath a pending edit', () => {
    const { records, edit, getPayloads } = setUp();
    edit({ quantity: 6 });
    mergeAllocations(records, SITE_ID, [{ ...stored, quantity: 9, version: 4 }]);

    edit({ quantity: 7 });

    expect(getPayloads()).toMatchObject([{ changes: [{ baseVersion: 3 }] }]);
  });

  it("keeps a teammate's change of a row that the user left untouched", () => {
    const { records, edit } = setUp();

    edit({ quantity: 2, seenQuantity: 2 });

    expect([...getCartItems(records, SITE_ID).values()]).toEqual([
      { ...reference, quantity: 5, isPending: false, hasConflict: false, isRefused: false },
    ]);
  });

  it("changes the user's side of a conflict instead of queueing an edit", () => {
    const { records, edit, getEntries } = setUp();
    edit({ quantity: 8, seenQuantity: 2 });

    edit({ quantity: 9 });

    expect(Object.values(records.cartConflicts)).toMatchObject([{ quantity: 9 }]);
    expect(getEntries()).toEqual([]);
  });

  it("splits a batch that exceeds the server's limit", () => {
    const { edit, getEntries } = setUp();
    const indexes = [...Array(MAXIMUM_ALLOCATION_COUNT + 1).keys()];

    edit(...indexes.map(index => ({ storageUnitId: `unit-${index}` })));

    expect(getEntries()).toHaveLength(2);
  });
});

describe('mergeAllocations', () => {
  it('ignores an older version', () => {
    const { records } = setUp();

    mergeAllocations(records, SITE_ID, [{ ...stored, quantity: 9, version: 2 }]);

    expect(Object.values(records.cartAllocations)).toEqual([stored]);
  });
});
