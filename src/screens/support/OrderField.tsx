import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon, IconButton, Sheet, Text } from '../../components';
import type { TicketContent } from '../../features/tickets/ticketForm';
import { OrderChoices } from './OrderChoices';

interface OrderFieldProps {
  order: TicketContent['order'];
  onChange(order: TicketContent['order']): void;
}

export function OrderField({ order, onChange }: OrderFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = order?.number ?? 'Choose an order';

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function chooseOrder(chosenOrder: TicketContent['order']) {
    setIsSheetOpen(false);
    onChange(chosenOrder);
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="captionStrong">
        Related order (optional)
      </Text>
      <View className="flex-row items-center rounded-xl border border-input-border bg-card">
        <Pressable
          role="button"
          aria-label={`Related order: ${text}`}
          onPress={openSheet}
          className="min-h-[50px] flex-1 flex-row items-center gap-2 px-4 py-2 active:opacity-70"
        >
          <Text
            variant={order ? 'strong' : 'body'}
            color={order ? 'text' : 'secondaryText'}
            className="flex-1"
          >
            {text}
          </Text>
          {order === null && <Icon name="chevron-down" />}
        </Pressable>
        {order && <IconButton icon="close" label="Remove order" onPress={() => onChange(null)} />}
      </View>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Related order">
        <OrderChoices selectedId={order?.id} onChoose={chooseOrder} />
      </Sheet>
    </View>
  );
}
