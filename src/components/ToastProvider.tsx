import { type PropsWithChildren, useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastContext, type ToastRequest } from '../hooks/useToast';
import { announce } from './announce';
import { Toast } from './Toast';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface ToastProviderProps extends PropsWithChildren {
  /** A toast, whose action belongs to the user, is dismissed when the session ends. */
  isSignedIn: boolean;
}

/** Shows one toast at a time; a new one replaces the last. */
export function ToastProvider({ isSignedIn, children }: ToastProviderProps) {
  const [request, setRequest] = useState<ToastRequest | null>(null);

  const showToast = useCallback((nextRequest: ToastRequest) => {
    setRequest(shownRequest =>
      nextRequest.isBackground && shownRequest && !shownRequest.isBackground
        ? shownRequest
        : nextRequest,
    );
  }, []);

  useEffect(() => {
    if (!isSignedIn) {
      setRequest(null);
    }
  }, [isSignedIn]);

  useEffect(() => {
    if (request === null) {
      return;
    }
    announce(request.message);
    const durationMs = request.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setRequest(null), durationMs);
    return () => clearTimeout(timer);
  }, [request]);

  const toast = request && <Toast {...request} onDismiss={() => setRequest(null)} />;
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && Platform.OS === 'ios' ? (
        // On iOS, modal screens are presented above the root view.
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          {toast}
        </FullWindowOverlay>
      ) : (
        toast
      )}
    </ToastContext>
  );
}
