import { useMemo, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { UploadState } from '../../components/photos/EditablePhotoGallery';
import { type UploadedKeys, uploadedKeysSchema } from '../../domain/attachments';
import { useDraft } from '../../features/records/useDraft';
import {
  type MessageDestination,
  sendTicketMessage,
} from '../../features/tickets/sendTicketMessage';
import type { MessageContent } from '../../features/tickets/ticketForm';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { getErrorMessage } from '../../services/errorMessages';
import type { Ticket } from '../../services/generated';

/** What makes a retry continue an earlier attempt, also after a restart. */
const deliverySchema = z.object({ clientRequestId: z.string(), uploadedKeys: uploadedKeysSchema });

function createDelivery(): z.infer<typeof deliverySchema> {
  return { clientRequestId: createUuid(), uploadedKeys: {} };
}

function markUploaded(uploadedKeys: UploadedKeys): UploadState['fractions'] {
  return Object.fromEntries(Object.keys(uploadedKeys).map(photoId => [photoId, 1]));
}

/** Keeps a new ticket or a reply on the device until the server has accepted it. */
export function useMessageDraft<Content extends MessageContent>(
  draftName: string,
  contentSchema: z.ZodType<Content>,
) {
  const dispatch = useAppDispatch();
  const draftSchema = useMemo(
    () => z.object({ content: contentSchema, delivery: deliverySchema }),
    [contentSchema],
  );
  const { draft, saveDraft, clearDraft } = useDraft(draftName, draftSchema);
  const delivery = useRef(draft?.delivery ?? createDelivery());
  const isSending = useRef(false);
  const [upload, setUpload] = useState<UploadState>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown) {
    setErrorMessage(getErrorMessage(error));
  }

  // A device with full storage can still send, so a failed save is reported and not thrown.
  function saveContent(content: Content): Promise<unknown> {
    return saveDraft({ content, delivery: delivery.current }).catch(showError);
  }

  async function resetDraft() {
    delivery.current = createDelivery();
    setUpload(undefined);
    setErrorMessage(undefined);
    await clearDraft().catch(showError);
  }

  function showProgress(fractions: UploadState['fractions']) {
    const uploadedFractions = markUploaded(delivery.current.uploadedKeys);
    setUpload({ status: 'sending', fractions: { ...uploadedFractions, ...fractions } });
  }

  /** Resolves with the ticket, or with null after a failure that `errorMessage` explains. */
  async function sendMessage(
    destination: MessageDestination,
    content: Content,
  ): Promise<Ticket | null> {
    if (isSending.current) {
      return null;
    }
    isSending.current = true;
    setErrorMessage(undefined);
    showProgress({});
    try {
      await saveContent(content);
      const ticket = await dispatch(
        sendTicketMessage({
          ...delivery.current,
          destination,
          content,
          onProgress: (photoId, fraction) => showProgress({ [photoId]: fraction }),
          saveUploadedKeys(uploadedKeys) {
            delivery.current = { ...delivery.current, uploadedKeys };
            showProgress({});
            return saveContent(content);
          },
        }),
      );
      await resetDraft();
      return ticket;
    } catch (error) {
      setUpload({ status: 'failed', fractions: markUploaded(delivery.current.uploadedKeys) });
      showError(error);
      return null;
    } finally {
      isSending.current = false;
    }
  }

  return {
    savedContent: draft?.content,
    upload,
    errorMessage,
    saveContent,
    resetDraft,
    sendMessage,
  };
}
