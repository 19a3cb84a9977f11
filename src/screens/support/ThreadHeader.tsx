import { useKeyboardState } from 'react-native-keyboard-controller';
import { EdgeBar, StatusChip, Text } from '../../components';
import { COMPACT_FONT_SCALE } from '../../components/Text';
import type { Ticket } from '../../services/generated';
import { TICKET_STATUSES } from './ticketAppearance';

/** Stays above the messages, and shrinks to one line while the keyboard is open. */
export function ThreadHeader({ ticket }: { ticket: Ticket }) {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <EdgeBar edge="top" className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4 py-3">
      <Text
        role="heading"
        variant="strong"
        numberOfLines={isKeyboardVisible ? 1 : undefined}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="min-w-48 flex-1"
      >
        {ticket.subject}
      </Text>
      {!isKeyboardVisible && <StatusChip {...TICKET_STATUSES[ticket.status]} />}
    </EdgeBar>
  );
}
