import { signOut } from '../features/session/sessionThunks';
import { getErrorMessage } from '../services/errorMessages';
import { useAppDispatch } from './useAppDispatch';
import { useConfirmation } from './useConfirmation';
import { useToast } from './useToast';
import { useUnsentWorkText } from './useUnsentWorkText';

/** Returns a function that says what is unsent, asks for confirmation and signs out. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirmation();
  const showToast = useToast();
  const unsentWork = useUnsentWorkText();

  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: unsentWork
        ? `Not sent yet: ${unsentWork}. This work stays on this device and is sent the next time you sign in here.`
        : "Everything you did has been sent. You'll need a connection to sign in again.",
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: unsentWork !== null,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await dispatch(signOut());
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  };
}
