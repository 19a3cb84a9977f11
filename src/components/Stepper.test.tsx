import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { createTestDevice } from '../../dev/testing/createTestDevice';
import { createTestServer } from '../../dev/testing/createTestServer';
import { ServicesContext } from '../context/ServicesContext';
import { Stepper } from './Stepper';

function renderStepper(props: Partial<ComponentProps<typeof Stepper>> = {}) {
  const { services } = createTestDevice(createTestServer().server);
  const onChange = jest.fn();
  const createElement = (value: number) => (
    <ServicesContext value={services}>
      <Stepper label="quantity" value={value} onChange={onChange} {...props} />
    </ServicesContext>
  );
  render(createElement(5));
  return {
    onChange,
    input: screen.getByLabelText('quantity'),
    setValue: (value: number) => screen.rerender(createElement(value)),
  };
}

it('increases the value by one', () => {
  const { onChange } = renderStepper();
  fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));
  expect(onChange).toHaveBeenCalledWith(6);
});

it('disables the decrease button at 0', () => {
  renderStepper({ value: 0 });
  expect(screen.getByRole('button', { name: 'Decrease quantity' })).toBeDisabled();
});

it('limits a typed number to the maximum', () => {
  const { input, onChange } = renderStepper({ maximum: 50 });
  fireEvent.changeText(input, '99');
  expect(onChange).toHaveBeenCalledWith(50);
});

it('keeps the typed text when the value changes', () => {
  const { input, setValue } = renderStepper();
  fireEvent.changeText(input, '12');
  setValue(40);
  expect(input).toHaveDisplayValue('12');
});

it('restores the value when an emptied field loses focus', () => {
  const { input } = renderStepper();
  fireEvent.changeText(input, '');
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('5');
});

it('reports only the final number when it commits on blur', () => {
  const { input, onChange } = renderStepper({ commitOn: 'blur' });
  fireEvent.changeText(input, '1');
  fireEvent.changeText(input, '12');
  fireEvent(input, 'blur');
  expect(onChange.mock.calls).toEqual([[12]]);
});
