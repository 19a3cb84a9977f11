import { View } from 'react-native';
import { Avatar, Icon, Text } from '../../components';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { formatTime } from '../../domain/formatDate';
import type { TicketMessage } from '../../services/generated';

const OWN_CLASSES = {
  row: 'justify-end',
  column: 'items-end',
  bubble: 'rounded-br-md border-primary-fill bg-primary-fill',
};
const OTHER_CLASSES = {
  row: 'justify-start',
  column: 'items-start',
  bubble: 'rounded-tl-md border-card-border bg-card',
};

function AuthorMark({ message }: { message: TicketMessage }) {
  if (message.authorRole === 'user') {
    return <Avatar name={message.authorName} size="small" />;
  }
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-success-tint">
      <Icon name="headset" size={16} color="success" />
    </View>
  );
}

export function MessageBubble({ message, isOwn }: { message: TicketMessage; isOwn: boolean }) {
  const { body, imageKeys, authorName, authorRole, sentAt } = message;
  const classes = isOwn ? OWN_CLASSES : OTHER_CLASSES;
  const author = authorRole === 'helpdesk' ? `${authorName} · Helpdesk` : authorName;
  return (
    <View className={`flex-row gap-2 ${classes.row}`}>
      {!isOwn && <AuthorMark message={message} />}
      <View className={`max-w-[82%] shrink gap-1 ${classes.column}`}>
        {body !== '' && (
          <View className={`max-w-full rounded-2xl border px-3.5 py-2.5 ${classes.bubble}`}>
            <Text selectable color={isOwn ? 'onFill' : 'text'}>
              {body}
            </Text>
          </View>
        )}
        {imageKeys.length > 0 && (
          <PhotoGallery
            attachments={imageKeys.map(key => ({ key }))}
            tileSize={imageKeys.length === 1 ? 'large' : 'medium'}
            className={`gap-1 ${classes.row}`}
          />
        )}
        <Text variant="caption" className="px-1">
          {isOwn ? 'You' : author} · {formatTime(sentAt)}
        </Text>
      </View>
    </View>
  );
}
