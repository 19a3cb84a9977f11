import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setWindowSize } from '../../dev/testing/setWindowSize';
import { GUTTER } from '../theme/tokens';
import { FilterChips } from './FilterChips';

const OPTIONS = [
  { value: null, label: 'Whole site' },
  { value: 'Annex', label: 'Annex' },
];
const PANE_WIDTH = 400;
const CHIP_LAYOUT = { x: 600, width: 100 };

it("scrolls to an initial choice that lies beyond the edge of a tablet's pane", () => {
  setWindowSize('tablet');
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  render(<FilterChips label="Building" options={OPTIONS} value="Annex" onChange={jest.fn()} />);

  fireEvent(screen.getByRole('radio', { name: 'Annex' }), 'layout', {
    nativeEvent: { layout: CHIP_LAYOUT },
  });
  fireEvent(screen.getByLabelText('Building'), 'layout', {
    nativeEvent: { layout: { width: PANE_WIDTH } },
  });

  const offset = CHIP_LAYOUT.x + CHIP_LAYOUT.width + GUTTER - PANE_WIDTH;
  expect(scrollTo).toHaveBeenCalledWith({ x: offset, animated: false });
});
