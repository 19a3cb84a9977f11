import { type PropsWithChildren, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationContext, type ConfirmationRequest } from '../hooks/useConfirmation';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationProviderProps extends PropsWithChildren {
  /** An open request is cancelled when the session ends. */
  isSignedIn: boolean;
}

export function ConfirmationProvider({ isSignedIn, children }: ConfirmationProviderProps) {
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

  const submitAnswer = useCallback((isConfirmed: boolean) => {
    setIsOpen(false);
    resolveAnswer.current?.(isConfirmed);
  }, []);

  useEffect(() => {
    if (!isSignedIn) {
      submitAnswer(false);
    }
  }, [isSignedIn, submitAnswer]);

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
