import { type PropsWithChildren, useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastContext, type ToastRequest } from '../hooks/useToast';
import { announce } from './announce';
import { Toast } from './Toast';
import { ToastOutletContext } from './ToastOutlet';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** On iOS, modal screens are presented above the root view. */
function TopLayer({ children }: PropsWithChildren) {
  if (Platform.OS !== 'ios') {
    return children;
  }
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

interface ToastProviderProps extends PropsWithChildren {
  /** A toast, whose action belongs to the user, is dismissed when the session ends. */
  isSignedIn: boolean;
}

/** Shows one toast at a time; a new one replaces the last. */
export function ToastProvider({ isSignedIn, children }: ToastProviderProps) {
  const [request, setRequest] = useState<ToastRequest | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const addOutlet = useCallback((outletId: string) => {
    // An earlier toast would cover the title and the close button of the sheet that opens.
    setRequest(null);
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

  const showToast = useCallback((nextRequest: ToastRequest) => {
    setRequest(shownRequest =>
      nextRequest.isBackground && shownRequest && !shownRequest.isBackground
        ? shownRequest
        : nextRequest,
    );
    return () => setRequest(shownRequest => (shownRequest === nextRequest ? null : shownRequest));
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
  const activeOutletId = outletIds[outletIds.length - 1];
  return (
    <ToastContext value={showToast}>
      <ToastOutletContext value={{ toast, activeOutletId, addOutlet }}>
        {children}
      </ToastOutletContext>
      {toast && activeOutletId === undefined && <TopLayer>{toast}</TopLayer>}
    </ToastContext>
  );
}
