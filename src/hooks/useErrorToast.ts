import { isConnectionFailure } from '../services/AppError';
import { getErrorMessage } from '../services/errorMessages';
import { useToast } from './useToast';

/** The returned function runs an action and shows its failure in a toast. Calls may overlap. */
export function useErrorToast() {
  const showToast = useToast();
  return async (action: () => Promise<unknown>) => {
    try {
      await action();
    } catch (error) {
      showToast(
        isConnectionFailure(error)
          ? { tone: 'neutral', message: 'Available when online' }
          : { tone: 'danger', message: getErrorMessage(error) },
      );
    }
  };
}
