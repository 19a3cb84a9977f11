import { type ReceiptDraft, receiptDraftSchema } from '../../domain/receiving/receiptDraft';
import { useDraft } from '../records/useDraft';

export function getReceiptDraftName(shipmentId: string): string {
  return `receipt/${shipmentId}`;
}

/** The thunks in `receiptThunks` change the draft. */
export function useReceiptDraft(shipmentId: string): ReceiptDraft | undefined {
  return useDraft(getReceiptDraftName(shipmentId), receiptDraftSchema).draft;
}
