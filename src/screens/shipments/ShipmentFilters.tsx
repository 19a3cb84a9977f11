import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton, SearchBar, SegmentedControl } from '../../components';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

const VIEWS = [
  { value: 'inbound', label: 'Inbound' },
  { value: 'received', label: 'Received' },
] as const;

export type ShipmentView = (typeof VIEWS)[number]['value'];

interface ShipmentFiltersProps {
  searchText: string;
  onSearchTextChange(text: string): void;
  view: ShipmentView;
  onViewChange(view: ShipmentView): void;
}

/** A search covers both views, so it hides the choice between them. */
export function ShipmentFilters(props: ShipmentFiltersProps) {
  const { searchText, onSearchTextChange, view, onViewChange } = props;
  const navigation = useNavigation();
  const isRow = useIsShortWindow();
  return (
    <View className={`gap-3 ${isRow ? 'flex-row items-center' : ''}`}>
      <View className={isRow ? 'flex-1' : ''}>
        <SearchBar
          label="Search shipments"
          placeholder="Tracking, order or part"
          value={searchText}
          onChangeText={onSearchTextChange}
          trailing={
            <IconButton
              icon="barcode-scan"
              label="Scan a shipping label"
              variant="filled"
              onPress={() => navigation.navigate('Scanner', { mode: 'shipment' })}
            />
          }
        />
      </View>
      {searchText.trim() === '' && (
        <View className={isRow ? 'w-2/5' : ''}>
          <SegmentedControl
            label="Shipments"
            options={VIEWS}
            value={view}
            onChange={onViewChange}
          />
        </View>
      )}
    </View>
  );
}
