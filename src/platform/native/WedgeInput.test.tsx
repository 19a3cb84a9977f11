import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { FOCUS_POLL_INTERVAL_MS, WedgeInput } from './WedgeInput';

type FocusedInput = ReturnType<typeof TextInput.State.currentlyFocusedInput>;

const focusInput = jest.mocked(TextInput.prototype.focus);
const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput');

async function renderInput({ isActive = true, isScreenReaderEnabled = false } = {}) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  const onScan = jest.fn();
  render(<WedgeInput isActive={isActive} onScan={onScan} />);
  await waitForFocusPoll();
  return { onScan };
}

async function waitForFocusPoll() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(FOCUS_POLL_INTERVAL_MS));
}

function getInput() {
  return screen.getByTestId('wedge-input', { includeHiddenElements: true });
}

beforeEach(() => {
  jest.useFakeTimers();
  focusInput.mockClear();
  getFocusedInput.mockReset();
});

afterEach(() => jest.useRealTimers());

describe('WedgeInput', () => {
  it('takes focus without a tap', async () => {
    await renderInput();

    expect(focusInput).toHaveBeenCalled();
  });

  it('does not raise the soft keyboard', async () => {
    await renderInput();

    expect(getInput()).toHaveProp('showSoftInputOnFocus', false);
  });

  it('leaves focus with another text field', async () => {
    getFocusedInput.mockReturnValue({} as FocusedInput);

    await renderInput();

    expect(focusInput).not.toHaveBeenCalled();
  });

  it('takes focus back after it was lost to no other field', async () => {
    await renderInput();
    fireEvent(getInput(), 'focus');
    focusInput.mockClear();

    fireEvent(getInput(), 'blur');
    await waitForFocusPoll();

    expect(focusInput).toHaveBeenCalled();
  });

  it.each([{ isScreenReaderEnabled: true }, { isActive: false }])(
    'takes no focus with %j',
    async options => {
      await renderInput(options);

      expect(focusInput).not.toHaveBeenCalled();
    },
  );

  it('reports one scan for a code that ends in CR LF', async () => {
    const { onScan } = await renderInput();

    fireEvent(getInput(), 'submitEditing', { nativeEvent: { text: 'BIN-1' } });
    fireEvent(getInput(), 'submitEditing', { nativeEvent: { text: '' } });

    expect(onScan.mock.calls).toEqual([['BIN-1']]);
  });
});
