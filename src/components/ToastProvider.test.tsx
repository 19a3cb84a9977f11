import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { type ToastRequest, useToast } from '../hooks/useToast';
import { ToastOutlet } from './ToastOutlet';
import { ToastProvider } from './ToastProvider';

function SignedInProvider({ children }: PropsWithChildren) {
  return <ToastProvider isSignedIn>{children}</ToastProvider>;
}

function ProviderWithOutlets({ children }: PropsWithChildren) {
  return (
    <SignedInProvider>
      {children}
      <ToastOutlet />
      <View testID="upper-sheet">
        <ToastOutlet />
      </View>
    </SignedInProvider>
  );
}

function showToasts(...requests: ToastRequest[]) {
  const { result } = renderHook(useToast, { wrapper: SignedInProvider });
  act(() => requests.forEach(result.current));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides a toast after 4 seconds', () => {
  showToasts({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();
});

it('runs the action of a toast', () => {
  const onPress = jest.fn();
  showToasts({ message: 'Removed', action: { label: 'Undo', onPress } });
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('keeps a toast when a background one arrives', () => {
  showToasts({ message: 'Removed' }, { message: 'Order delivered', isBackground: true });
  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

it('shows a toast inside the outlet that mounted last', () => {
  const { result } = renderHook(useToast, { wrapper: ProviderWithOutlets });
  act(() => result.current({ message: 'Saved' }));
  expect(screen.getByTestId('upper-sheet')).toContainElement(screen.getByText('Saved'));
});

it('hides an earlier toast when an outlet mounts', () => {
  showToasts({ message: 'Saved' });
  screen.rerender(<ToastOutlet />);
  expect(screen.queryByText('Saved')).toBeNull();
});
