import { StackActions, useNavigation } from '@react-navigation/native';
import { formatUnitArea } from '../../domain/storageUnit';
import { useStorageUnitScanHandler } from '../../hooks/scanning/useStorageUnitScanHandler';
import type { StackScreenProps } from '../../navigation/routes';
import { useReceiveScanHandler } from '../receive/useReceiveScanHandler';
import { useShipmentScanHandler } from '../shipments/useShipmentScanHandler';
import { FullScreenScanner } from './FullScreenScanner';
import { useAnythingScanHandler } from './useAnythingScanHandler';

function AnythingScanner() {
  const navigation = useNavigation();
  const openRestock = () => navigation.dispatch(StackActions.replace('Restock'));
  return (
    <FullScreenScanner
      title="Scan"
      prompt="Point at a bin, part or shipping label"
      onScan={useAnythingScanHandler()}
      action={{ label: 'Restock bins', onPress: openRestock }}
    />
  );
}

function ShipmentScanner() {
  const navigation = useNavigation();
  const handleScan = useShipmentScanHandler(shipmentId =>
    navigation.dispatch(StackActions.replace('ShipmentDetail', { shipmentId })),
  );
  return (
    <FullScreenScanner
      title="Find a shipment"
      prompt="Point at the shipping label"
      onScan={handleScan}
    />
  );
}

function StorageUnitScanner({ productId }: { productId: string }) {
  const navigation = useNavigation();
  const handleScan = useStorageUnitScanHandler(unit => {
    const parameters = { productId, storageUnitId: unit.id };
    navigation.dispatch(StackActions.popTo('Allocation', parameters, { merge: true }));
    return { status: 'matched', title: unit.unitCode, detail: formatUnitArea(unit) };
  });
  return (
    <FullScreenScanner
      title="Scan a storage unit"
      prompt="Point at the label on the bin, drawer or slot"
      onScan={handleScan}
    />
  );
}

function ReceiveLineScanner({ shipmentId }: { shipmentId: string }) {
  const navigation = useNavigation();
  return (
    <FullScreenScanner
      title="Scan parts"
      prompt="Scan each part or pack to count it"
      onScan={useReceiveScanHandler(shipmentId)}
      action={{ label: 'Done', onPress: () => navigation.goBack() }}
    />
  );
}

export function ScannerScreen({ route: { params } }: StackScreenProps<'Scanner'>) {
  switch (params.mode) {
    case 'anything':
      return <AnythingScanner />;
    case 'shipment':
      return <ShipmentScanner />;
    case 'storageUnit':
      return <StorageUnitScanner productId={params.productId} />;
    case 'receiveLine':
      return <ReceiveLineScanner shipmentId={params.shipmentId} />;
  }
}
