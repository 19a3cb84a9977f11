import type { Services } from '../../platform/services';
import type { ApiClient } from '../../services/createApiClient';
import type { AppDispatch, RootState } from '../../store';
import type { QueuePolicy } from '../../sync/createOutboundQueue';
import type { QueueEntry, QueueKind, QueuePayloads } from '../../sync/queueEntry';
import type { RecordUpdate } from '../../sync/records';

export interface QueueContext<Kind extends QueueKind> {
  /** Bound to the session of the entry's owner. */
  client: ApiClient;
  services: Services;
  dispatch: AppDispatch;
  getState(): RootState;
  /** Corrects an ISO time from the device's clock by the offset measured on this connection. */
  toServerTime(deviceTime: string): string;
  /** Saves progress that a retry should not repeat, such as an uploaded photo's key. */
  savePayload(payload: QueuePayloads[Kind]): Promise<void>;
}

export interface QueueHandler<Kind extends QueueKind> extends QueuePolicy {
  /**
   * May be called again after a lost response or a crash, so the request must carry `entry.id`.
   * A thrown rejection gives the entry `rejectedStatus`; any other error leaves it queued.
   */
  send(entry: QueueEntry<Kind>, context: QueueContext<Kind>): Promise<RecordUpdate | void>;
}
