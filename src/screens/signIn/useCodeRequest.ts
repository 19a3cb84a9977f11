import { useState } from 'react';
import { z } from 'zod';
import { requestCode } from '../../features/session/sessionThunks';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { toFailure } from '../../services/AppError';
import { zRetryDetails } from '../../services/generated/zod.gen';

const RESEND_DELAY_SECONDS = 30;

const recentlySentSchema = z.object({
  code: z.literal('code_recently_sent'),
  details: zRetryDetails,
});

export interface CodeRequest {
  /** The address that the last code went to; empty before the first. */
  email: string;
  /** When another code can be requested, in epoch milliseconds. */
  resendTime: number;
  sendCode(email: string): Promise<void>;
}

export function useCodeRequest(): CodeRequest {
  const dispatch = useAppDispatch();
  const [lastRequest, setLastRequest] = useState({ email: '', resendTime: 0 });

  async function sendCode(email: string) {
    let delaySeconds = RESEND_DELAY_SECONDS;
    try {
      await dispatch(requestCode(email));
    } catch (error) {
      // A code that was sent seconds ago is still valid, so the user can go on to enter it.
      const recentlySent = recentlySentSchema.safeParse(toFailure(error));
      if (!recentlySent.success) {
        throw error;
      }
      delaySeconds = recentlySent.data.details.retryAfterSeconds;
    }
    setLastRequest({ email, resendTime: Date.now() + delaySeconds * 1000 });
  }

  return { ...lastRequest, sendCode };
}
