import type { Scanner } from '../../hooks/scanning/useScanner';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

/** Open while the latest result has choices. */
export function ScanChoiceSheet({ scanner }: { scanner: Scanner }) {
  const [record] = scanner.records;
  if (record?.choices === undefined) {
    return null;
  }
  return (
    <Sheet isOpen title={record.title} subtitle={record.detail} onClose={scanner.dismissOptions}>
      {record.choices.map(({ key, onSelect, ...row }) => (
        <ListRow
          key={key}
          {...row}
          hasChevron
          onPress={() => {
            scanner.dismissOptions();
            onSelect();
          }}
        />
      ))}
    </Sheet>
  );
}
