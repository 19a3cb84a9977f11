import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen, SplitView } from '../../components';
import { ScanFeedback } from '../../components/scanning/ScanFeedback';
import { useScanner } from '../../hooks/scanning/useScanner';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import { InboundShipmentList } from './InboundShipmentList';
import { ReceivedShipmentList } from './ReceivedShipmentList';
import { ShipmentDetail } from './ShipmentDetail';
import { ShipmentFilters, type ShipmentView } from './ShipmentFilters';
import { ShipmentSearchResults } from './ShipmentSearchResults';
import { useShipmentScanHandler } from './useShipmentScanHandler';

export function ShipmentsScreen() {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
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
      <View
        className={`w-full max-w-content gap-3 self-center px-4 pb-1 ${isShortWindow ? 'pt-2' : 'pt-4'}`}
      >
        <ShipmentFilters
          searchText={searchText}
          onSearchTextChange={setSearchText}
          view={view}
          onViewChange={setView}
        />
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
