import { formatQuantity } from '../domain/formatQuantity';
import { Button } from './Button';

export const INITIAL_VISIBLE_COUNT = 10;

interface ShowMoreButtonProps {
  /** In the plural, such as "units". */
  itemName: string;
  hiddenCount: number;
  visibleCount: number;
  onChange(visibleCount: number): void;
  className?: string;
}

/** Doubles the visible part of a list that is not virtualized. Absent if no item is hidden. */
export function ShowMoreButton({
  itemName,
  hiddenCount,
  visibleCount,
  onChange,
  className,
}: ShowMoreButtonProps) {
  if (hiddenCount <= 0) {
    return null;
  }
  return (
    <Button
      label={`Show more ${itemName} (${formatQuantity(hiddenCount)})`}
      variant="secondary"
      size="medium"
      className={className}
      onPress={() => onChange(visibleCount * 2)}
    />
  );
}
