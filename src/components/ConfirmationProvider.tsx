import { type PropsWithChildren, useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationContext, type ConfirmationRequest } from '../hooks/useConfirmation';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const resolveAnswer = useRef<(isConfirmed: boolean) => void>(null);

  const requestConfirmation = useCallback((nextRequest: ConfirmationRequest) => {
    // A new request cancels an unanswered one.
    resolveAnswer.current?.(false);
    Keyboard.dismiss();
    setRequest(nextRequest);
    setIsOpen(true);
    return new Promise<boolean>(resolve => {
      resolveAnswer.current = resolve;
    });
  }, []);

  function submitAnswer(isConfirmed: boolean) {
    setIsOpen(false);
    resolveAnswer.current?.(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          isOpen={isOpen}
          onClose={() => submitAnswer(false)}
          title={request.title}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => submitAnswer(true)}
              />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="text"
                onPress={() => submitAnswer(false)}
              />
            </>
          }
        >
          <Text color="secondaryText">{request.message}</Text>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
