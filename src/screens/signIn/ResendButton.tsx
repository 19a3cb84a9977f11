import { useState } from 'react';
import { Button } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../services/errorMessages';
import type { CodeRequest } from './useCodeRequest';

interface ResendButtonProps {
  codeRequest: CodeRequest;
  /** `errorMessage` is null when the code was sent. */
  onResult(errorMessage: string | null): void;
}

export function ResendButton({ codeRequest, onResult }: ResendButtonProps) {
  const showToast = useToast();
  const now = useNow(1000);
  const [isSending, setIsSending] = useState(false);
  const remainingSeconds = Math.ceil((codeRequest.resendTime - now) / 1000);

  async function resendCode() {
    setIsSending(true);
    try {
      await codeRequest.sendCode(codeRequest.email);
      onResult(null);
      showToast({ message: 'We sent you a new code.' });
    } catch (error) {
      onResult(getErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  return (
    <Button
      label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
      variant="secondary"
      size="medium"
      isDisabled={remainingSeconds > 0}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
