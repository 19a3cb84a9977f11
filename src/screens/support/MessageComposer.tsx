import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { EdgeBar, IconButton, Input, Spinner } from '../../components';
import { EditablePhotoGallery } from '../../components/photos/EditablePhotoGallery';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import {
  isMessageEmpty,
  MAXIMUM_BODY_LENGTH,
  type MessageContent,
  messageContentSchema,
} from '../../features/tickets/ticketForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { AddPhotosButton } from './AddPhotosButton';
import { DeliveryNotice } from './DeliveryNotice';
import { useMessageDraft } from './useMessageDraft';

const EMPTY_MESSAGE: MessageContent = { body: '', attachments: [] };

export function MessageComposer({ ticketId }: { ticketId: string }) {
  const isOffline = useAppSelector(selectIsOffline);
  const draft = useMessageDraft(`reply/${ticketId}`, messageContentSchema);
  const [content, setContent] = useState(draft.savedContent ?? EMPTY_MESSAGE);
  const { body, attachments } = content;
  const isSending = draft.upload?.status === 'sending';
  const hasNotice = isOffline || draft.errorMessage !== undefined;

  function changeContent(changes: Partial<MessageContent>) {
    // Making the input read-only instead would close the keyboard after every message.
    if (isSending) {
      return;
    }
    const nextContent = { ...content, ...changes };
    setContent(nextContent);
    void (nextContent.body === '' && nextContent.attachments.length === 0
      ? draft.resetDraft()
      : draft.saveContent(nextContent));
  }

  async function sendReply() {
    if (await draft.sendMessage({ ticketId }, content)) {
      setContent(EMPTY_MESSAGE);
    }
  }

  return (
    <EdgeBar edge="bottom" className="shrink gap-1 px-3 pb-2 pt-1">
      {/* Scrolls when the keyboard leaves too little room above the input. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0"
        contentContainerClassName={`gap-1.5 ${hasNotice ? 'py-1' : ''}`}
      >
        <DeliveryNotice
          isOffline={isOffline}
          hasFailed={draft.upload?.status === 'failed'}
          errorMessage={draft.errorMessage}
          onRetry={sendReply}
        />
        {attachments.length > 0 && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="pb-1 pr-4"
          >
            <EditablePhotoGallery
              attachments={attachments}
              upload={draft.upload}
              onChange={remaining => changeContent({ attachments: remaining })}
            />
          </ScrollView>
        )}
      </ScrollView>
      <View className="flex-row items-end gap-2">
        <AddPhotosButton
          attachmentCount={attachments.length}
          isDisabled={isSending}
          onAdd={photos => changeContent({ attachments: [...attachments, ...photos] })}
        />
        <Input
          multiline
          aria-label="Reply"
          placeholder="Write a reply"
          maxLength={MAXIMUM_BODY_LENGTH}
          value={body}
          onChangeText={text => changeContent({ body: text })}
          className="max-h-32 min-h-12 flex-1 rounded-xl border border-input-border bg-background px-3.5 py-3"
        />
        {isSending ? (
          <View className="h-12 w-12 justify-center">
            <Spinner label="Sending" />
          </View>
        ) : (
          <IconButton
            variant="filled"
            icon="send"
            label="Send reply"
            isDisabled={isOffline || isMessageEmpty(content)}
            onPress={sendReply}
          />
        )}
      </View>
    </EdgeBar>
  );
}
