import { listPhotos } from '../../domain/receiving/receiptDraft';
import { api } from '../../services/api';
import { toFailure } from '../../services/AppError';
import type { ReceiptInput, Shipment } from '../../services/generated';
import { zReceiptRejectionDetails, zShipment } from '../../services/generated/zod.gen';
import { savedQueryFetched } from '../../services/saveForOffline';
import { shipmentsApi } from '../../services/shipmentsApi';
import { putSavedQuery } from '../../sync/savedQueries';
import { sendWithPhotos } from '../media/sendWithPhotos';
import type { QueueContext, QueueHandler } from '../queue/QueueHandler';
import type { ReceiptEntry } from './receiptSelectors';

function postReceipt(
  { id, payload }: ReceiptEntry,
  { client, services, savePayload, toServerTime }: QueueContext<'receipt'>,
): Promise<Shipment> {
  return sendWithPhotos({
    client,
    imagePicker: services.imagePicker,
    attachments: listPhotos(payload),
    uploadedKeys: payload.uploadedKeys,
    saveUploadedKeys: uploadedKeys => savePayload({ ...payload, uploadedKeys }),
    send(getKeys) {
      const body: ReceiptInput = {
        clientRequestId: id,
        receivedAt: toServerTime(payload.countedAt),
        lines: Object.entries(payload.counts).map(([shipmentLineId, { photos, ...count }]) => ({
          ...count,
          shipmentLineId,
          imageKeys: getKeys(photos),
        })),
      };
      const path = `/shipments/${payload.shipmentId}/receive`;
      return client.request({ path, method: 'POST', body, schema: zShipment });
    },
  });
}

export const receiptHandler: QueueHandler<'receipt'> = {
  rejectedStatus: 'needsReview',
  changesStock: false,

  async send(entry, context) {
    const { getShipment } = shipmentsApi.endpoints;
    try {
      const shipment = await postReceipt(entry, context);
      context.dispatch(api.util.invalidateTags(['Shipment', 'Order', 'SiteSummary']));
      return records => putSavedQuery(records, getShipment, shipment.id, shipment);
    } catch (error) {
      // The review compares the count with the totals that the server answered with.
      const shipment = zReceiptRejectionDetails.safeParse(toFailure(error).details).data?.shipment;
      if (shipment) {
        context.dispatch(
          savedQueryFetched({ name: getShipment.name, arg: shipment.id, data: shipment }),
        );
      }
      throw error;
    }
  },
};
