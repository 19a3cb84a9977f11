import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import {
  ActionBar,
  Button,
  FormContent,
  FormTextField,
  IconButton,
  Screen,
  SegmentedControl,
  Text,
} from '../../components';
import { PhotoAttachments } from '../../components/photos/PhotoAttachments';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { MAXIMUM_BODY_LENGTH, MAXIMUM_SUBJECT_LENGTH } from '../../features/tickets/ticketForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StackScreenProps } from '../../navigation/routes';
import { zTicketCategory } from '../../services/generated/zod.gen';
import { DeliveryNotice } from './DeliveryNotice';
import { OrderField } from './OrderField';
import { TICKET_CATEGORIES } from './ticketAppearance';
import { useNewTicketForm } from './useNewTicketForm';

const CATEGORY_OPTIONS = zTicketCategory.options.map(value => ({
  value,
  label: TICKET_CATEGORIES[value].label,
}));

export function NewTicketScreen({ route }: StackScreenProps<'NewTicket'>) {
  const isOffline = useAppSelector(selectIsOffline);
  const { control, setFocus, hasDraft, upload, errorMessage, submitTicket, discardTicket } =
    useNewTicketForm(route.params?.prefill);
  const isSending = upload?.status === 'sending';
  const hasFailed = upload?.status === 'failed';

  const discardButton = (
    <IconButton
      variant="header"
      icon="trash-can-outline"
      label="Discard draft"
      isDisabled={isSending}
      onPress={discardTicket}
    />
  );

  return (
    <Screen title="New ticket" actions={hasDraft ? discardButton : null}>
      <FormContent>
        <View className={`gap-4 ${isSending ? 'pointer-events-none' : ''}`}>
          <View className="gap-1.5">
            <Text aria-hidden variant="captionStrong">
              Category
            </Text>
            <Controller
              control={control}
              name="category"
              render={({ field: { value, onChange } }) => (
                <SegmentedControl
                  label="Category"
                  options={CATEGORY_OPTIONS}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </View>
          <FormTextField
            control={control}
            name="subject"
            label="Subject"
            placeholder="What is it about?"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('body')}
            maxLength={MAXIMUM_SUBJECT_LENGTH}
            readOnly={isSending}
          />
          <Controller
            control={control}
            name="order"
            render={({ field }) => <OrderField order={field.value} onChange={field.onChange} />}
          />
          <FormTextField
            control={control}
            name="body"
            label="Message"
            placeholder="Include part numbers and quantities if you can."
            multiline
            maxLength={MAXIMUM_BODY_LENGTH}
            readOnly={isSending}
          />
          <Controller
            control={control}
            name="attachments"
            render={({ field: { value, onChange } }) => (
              <PhotoAttachments attachments={value} onChange={onChange} upload={upload} />
            )}
          />
        </View>
      </FormContent>
      <ActionBar
        notice={
          <DeliveryNotice isOffline={isOffline} hasFailed={hasFailed} errorMessage={errorMessage} />
        }
      >
        <Button
          label={hasFailed ? 'Retry' : 'Send ticket'}
          icon={hasFailed ? 'refresh' : 'send'}
          isLoading={isSending}
          // A failed attempt can itself set `isOffline`, so Retry stays available.
          isDisabled={isOffline && upload === undefined}
          onPress={submitTicket}
        />
      </ActionBar>
    </Screen>
  );
}
