import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../services/errorMessages';

/** Shows an action's failure. Unlike `useAsyncAction` it drops no overlapping call: each counts. */
export function useErrorToast() {
  const showToast = useToast();
  return async (action: () => Promise<unknown>) => {
    try {
      await action();
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  };
}
