import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, Screen, SearchBar, SegmentedControl, SplitView } from '../../components';
import { ScanFeedback } from '../../components/scanning/ScanFeedback';
import { useScanner } from '../../hooks/scanning/useScanner';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import { InboundShipmentList } from './InboundShipmentList';
import { ReceivedShipmentList } from './ReceivedShipmentList';
import { ShipmentDetail } from './ShipmentDetail';
import { ShipmentSearchResults } from './ShipmentSearchResults';
import { useShipmentScanHandler } from './useShipmentScanHandler';

const VIEWS = [
  { value: 'inbound', label: 'Inbound' },
  { value: 'received', label: 'Received' },
] as const;

type ShipmentView = (typeof VIEWS)[number]['value'];

export function ShipmentsScreen() {
  const navigation = useNavigation();
  const [view, setView] = useState<ShipmentView>('inbound');
  const [searchText, setSearchText] = useState('');
  const selection = useSplitSelection(shipmentId =>
    navigation.navigate('ShipmentDetail', { shipmentId }),
  );
  const { selectedId } = selection;
  const scanner = useScanner(useShipmentScanHandler(selection.onSelect));

  const search = searchText.trim();
  const ViewList = view === 'inbound' ? InboundShipmentList : ReceivedShipmentList;

  const list = (
    <>
      <View className="w-full max-w-content gap-3 self-center px-4 pb-1 pt-4">
        <SearchBar
          label="Search shipments"
          placeholder="Tracking, order or part"
          value={searchText}
          onChangeText={setSearchText}
          trailing={
            <IconButton
              icon="barcode-scan"
              label="Scan a shipping label"
              variant="filled"
              onPress={() => navigation.navigate('Scanner', { mode: 'shipment' })}
            />
          }
        />
        {!search && (
          <SegmentedControl<ShipmentView>
            label="Shipments"
            options={VIEWS}
            value={view}
            onChange={setView}
          />
        )}
        <ScanFeedback scanner={scanner} />
      </View>
      {search ? (
        <ShipmentSearchResults search={search} onClear={() => setSearchText('')} {...selection} />
      ) : (
        <ViewList {...selection} />
      )}
    </>
  );

  return (
    <Screen title="Shipments">
      <SplitView
        list={list}
        detail={selectedId && <ShipmentDetail key={selectedId} shipmentId={selectedId} />}
        placeholder={{
          icon: 'truck-outline',
          title: 'No shipment selected',
          message: 'Choose a shipment, or scan its label.',
        }}
      />
    </Screen>
  );
}
