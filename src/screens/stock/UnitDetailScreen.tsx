import { Screen } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { UnitDetail } from './UnitDetail';

export function UnitDetailScreen({ route }: StackScreenProps<'UnitDetail'>) {
  return (
    <Screen title="Storage unit">
      <UnitDetail storageUnitId={route.params.storageUnitId} />
    </Screen>
  );
}
