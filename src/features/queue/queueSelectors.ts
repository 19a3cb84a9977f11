import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store';
import { getQueuedChanges } from '../../sync/cartSequence';
import {
  listSendableEntries,
  sortQueueEntries,
  type QueueEntry,
  type QueueKind,
} from '../../sync/queueEntry';
import { selectRecords } from '../records/recordsSlice';
import { selectCurrentSiteId } from '../sites/sitesSlice';

export const selectQueueEntries = (state: RootState) => selectRecords(state).queueEntries;

export const selectHasSendableEntries = createSelector(
  [selectQueueEntries],
  entries => listSendableEntries(entries).length > 0,
);

const NO_ENTRIES: never[] = [];

const selectEntriesOfKind = createSelector(
  [selectQueueEntries, selectCurrentSiteId, (_state: RootState, kind: QueueKind) => kind],
  (entries, siteId, kind) => {
    const matches = sortQueueEntries(entries).filter(
      entry => entry.siteId === siteId && entry.kind === kind,
    );
    return matches.length > 0 ? matches : NO_ENTRIES;
  },
);

/** Lists the current site's entries of one kind, in every status, oldest first. */
export function selectSiteEntries<Kind extends QueueKind>(state: RootState, kind: Kind) {
  return selectEntriesOfKind(state, kind) as QueueEntry<Kind>[];
}

/** Counts, over all of the user's sites, what the server has not accepted yet. */
export const selectUnsentWork = createSelector(
  [selectQueueEntries, (state: RootState) => selectRecords(state).cartConflicts],
  (entries, conflicts) => {
    const unsentEntries = sortQueueEntries(entries).filter(
      entry => entry.status === 'queued' || entry.status === 'needsReview',
    );
    const countEntries = (kind: QueueKind) =>
      unsentEntries.filter(entry => entry.kind === kind).length;
    const cartChanges = getQueuedChanges(
      unsentEntries.filter(entry => entry.kind === 'cartUpdate'),
    );
    return {
      cartEditCount: cartChanges.size + Object.keys(conflicts).length,
      orderCount: countEntries('order'),
      receiptCount: countEntries('receipt'),
      stockCountCount: countEntries('stockCount'),
      productChoiceCount: countEntries('productAssignment'),
    };
  },
);
