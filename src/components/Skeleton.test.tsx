import { act, render, screen } from '@testing-library/react-native';
import { ListSkeleton } from './Skeleton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ListSkeleton', () => {
  it('reports loading at once, without drawing rows', () => {
    render(<ListSkeleton />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeEmptyElement();
  });

  it('draws its rows when loading lasts', () => {
    render(<ListSkeleton />);

    act(() => jest.advanceTimersByTime(200));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).not.toBeEmptyElement();
  });
});
