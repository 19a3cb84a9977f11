import { isRejection, toFailure } from '../../services/AppError';
import { zCartConflictDetails, zCartUpdateResult } from '../../services/generated/zod.gen';
import { applyRefusedUpdate, applyUpdateConflicts } from '../../sync/cartAnswers';
import { rebaseCartEntries } from '../../sync/cartSequence';
import { mergeCart } from '../../sync/serverCart';
import type { QueueHandler } from '../queue/QueueHandler';
import { selectRecords } from '../records/recordsSlice';

export const cartUpdateHandler: QueueHandler<'cartUpdate'> = {
  rejectedStatus: 'failed',
  changesStock: false,

  async send(entry, { client, getState }) {
    const { id, siteId, payload } = entry;
    const sinceRevision = selectRecords(getState()).cartRevisions[siteId];
    try {
      const result = await client.request({
        path: `/sites/${siteId}/cart`,
        method: 'PUT',
        params: { sinceRevision },
        body: { clientRequestId: id, changes: payload.changes },
        schema: zCartUpdateResult,
      });
      return records => {
        mergeCart(records, siteId, result, sinceRevision);
        rebaseCartEntries(records, siteId, result.writtenVersions);
      };
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      const { code, details } = toFailure(error);
      const conflicts = zCartConflictDetails.safeParse(details).data?.conflicts;
      return conflicts
        ? records => applyUpdateConflicts(records, entry, conflicts)
        : records => applyRefusedUpdate(records, entry, code);
    }
  },
};
