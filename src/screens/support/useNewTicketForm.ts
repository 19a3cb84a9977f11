import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import type { TicketPrefill } from '../../domain/ticketPrefill';
import { deletePhotos } from '../../features/media/deletePhotos';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import {
  createTicketContent,
  getNewTicketDraftName,
  type TicketContent,
  ticketContentSchema,
  ticketFormSchema,
} from '../../features/tickets/ticketForm';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../../navigation/routes';
import { useMessageDraft } from './useMessageDraft';

export function useNewTicketForm(prefill?: TicketPrefill) {
  const navigation = useNavigation<StackScreenProps<'NewTicket'>['navigation']>();
  const { imagePicker } = useServices();
  const site = useCurrentSite();
  const confirm = useConfirmation();
  const showToast = useToast();
  const draft = useMessageDraft(getNewTicketDraftName(prefill), ticketContentSchema);
  const { control, handleSubmit, subscribe, getValues, setFocus } = useForm<TicketContent>({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: draft.savedContent ?? createTicketContent(prefill),
  });

  const saveValues = useEffectEvent(draft.saveContent);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The form mutates `values` in place, so the draft gets a copy.
        callback: ({ values }) => saveValues(ticketContentSchema.parse(values)),
      }),
    [subscribe],
  );

  async function sendTicket(content: TicketContent) {
    const newTicket = {
      siteId: site.id,
      category: content.category,
      subject: content.subject,
      orderId: content.order?.id,
      shipmentId: prefill?.shipmentId,
      invoiceId: prefill?.invoiceId,
    };
    const ticket = await draft.sendMessage({ newTicket }, content);
    if (ticket === null) {
      return;
    }
    if (navigation.isFocused()) {
      navigation.replace('Ticket', { ticketId: ticket.id });
    } else {
      showToast({ message: 'Ticket sent to the helpdesk' });
    }
  }

  async function discardTicket() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: 'Its text and photos will be deleted from this device.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      await draft.resetDraft();
      await deletePhotos(imagePicker, getValues('attachments'));
      navigation.goBack();
    }
  }

  return {
    control,
    setFocus,
    hasDraft: draft.savedContent !== undefined,
    upload: draft.upload,
    errorMessage: draft.errorMessage,
    submitTicket: handleSubmit(sendTicket),
    discardTicket,
  };
}
