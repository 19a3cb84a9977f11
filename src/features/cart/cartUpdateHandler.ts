import { isRejection, toFailure } from '../../services/AppError';
import { zCartConflictDetails, zCartUpdateResult } from '../../services/generated/zod.gen';
import { applyAcceptedUpdate, applyRefusedUpdate } from '../../sync/cartAnswers';
import { mergeAllocations } from '../../sync/serverCart';
import type { QueueHandler } from '../queue/QueueHandler';
import { selectRecords } from '../records/recordsSlice';

export const cartUpdateHandler: QueueHandler<'cartUpdate'> = {
  rejectedStatus: 'failed',
  changesStock: false,

  async send(entry, { client, getState }) {
    const { id, siteId, payload } = entry;
    try {
      const result = await client.request({
        path: `/sites/${siteId}/cart`,
        method: 'PUT',
        params: { sinceRevision: selectRecords(getState()).cartRevisions[siteId] },
        body: { clientRequestId: id, changes: payload.changes },
        schema: zCartUpdateResult,
      });
      return records => applyAcceptedUpdate(records, siteId, result);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      // After any other refusal every change goes to the resolver, where it can be sent again.
      const conflicts = zCartConflictDetails.safeParse(toFailure(error).details).data?.conflicts;
      return records => {
        mergeAllocations(records, siteId, conflicts ?? []);
        applyRefusedUpdate(records, entry, conflicts ?? payload.changes);
      };
    }
  },
};
