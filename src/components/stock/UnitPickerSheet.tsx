import { Fragment, useState } from 'react';
import { formatQuantity } from '../../domain/formatQuantity';
import { STORAGE_UNIT_KINDS } from '../../domain/storageUnit';
import { useBuildings, useModules, useModuleUnits } from '../../features/catalog/catalogHooks';
import type { StorageUnit } from '../../services/generated';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchBar } from '../SearchBar';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

const MINIMUM_SEARCHABLE_COUNT = 9;
// A sheet's content is not virtualized, and a module can hold thousands of units.
const MAXIMUM_VISIBLE_COUNT = 40;

interface Option {
  key: string;
  title: string;
  subtitle?: string;
  icon: IconName;
  onPress(): void;
}

function OptionList({ label, options }: { label: string; options: Option[] | undefined }) {
  const [term, setTerm] = useState('');
  if (!options) {
    return <Skeleton className="h-40 rounded-card" />;
  }
  const matches = options.filter(({ title }) =>
    title.toLowerCase().includes(term.trim().toLowerCase()),
  );
  return (
    <>
      {options.length >= MINIMUM_SEARCHABLE_COUNT && (
        <SearchBar label={`Search ${label}`} value={term} onChangeText={setTerm} />
      )}
      {matches.length === 0 ? (
        <EmptyState
          icon="tray-remove"
          title={`No ${label} found`}
          message={term ? 'Check the spelling.' : 'Ask your administrator to add storage units.'}
        />
      ) : (
        <Card hasPadding={false}>
          {matches.slice(0, MAXIMUM_VISIBLE_COUNT).map(({ key, ...option }, index) => (
            <Fragment key={key}>
              {index > 0 && <Divider />}
              <ListRow variant="plain" hasChevron {...option} />
            </Fragment>
          ))}
        </Card>
      )}
      {matches.length > MAXIMUM_VISIBLE_COUNT && (
        <Text variant="caption" className="text-center">
          Search to find the other {formatQuantity(matches.length - MAXIMUM_VISIBLE_COUNT)}.
        </Text>
      )}
    </>
  );
}

function createNameOptions(names: string[] | undefined, icon: IconName, onSelect: SelectName) {
  return names?.map(name => ({ key: name, title: name, icon, onPress: () => onSelect(name) }));
}

type SelectName = (name: string) => void;

function BuildingList({ onSelect }: { onSelect: SelectName }) {
  const options = createNameOptions(useBuildings().data, 'office-building-outline', onSelect);
  return <OptionList label="buildings" options={options} />;
}

function ModuleList({ building, onSelect }: { building: string; onSelect: SelectName }) {
  const options = createNameOptions(useModules(building).data, 'view-grid-outline', onSelect);
  return <OptionList label="modules" options={options} />;
}

interface UnitListProps {
  building: string;
  module: string;
  onSelect(unit: StorageUnit): void;
}

function UnitList({ building, module, onSelect }: UnitListProps) {
  const options = useModuleUnits({ building, module }).data?.map(unit => ({
    key: unit.id,
    title: unit.unitCode,
    subtitle: `${formatQuantity(unit.onHand)} of ${formatQuantity(unit.restockTarget)} on hand`,
    icon: STORAGE_UNIT_KINDS[unit.kind].icon,
    onPress: () => onSelect(unit),
  }));
  return <OptionList label="units" options={options} />;
}

interface UnitPickerSheetProps {
  isOpen: boolean;
  onClose(): void;
  onSelect(unit: StorageUnit): void;
}

const STEP_TITLES = ['Choose a building', 'Choose a module', 'Choose a unit'];

/** Reopens at the module last used, because the next unit is usually beside the last one. */
export function UnitPickerSheet({ isOpen, onClose, onSelect }: UnitPickerSheetProps) {
  const [path, setPath] = useState<string[]>([]);
  const [building, module] = path;
  const extendPath = (name: string) => setPath([...path, name]);

  function selectUnit(unit: StorageUnit) {
    onClose();
    onSelect(unit);
  }

  const backButton = (
    <Button
      label={module === undefined ? 'Change building' : 'Change module'}
      icon="arrow-left"
      variant="outline"
      size="medium"
      onPress={() => setPath(path.slice(0, -1))}
    />
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={STEP_TITLES[path.length] ?? ''}
      subtitle={path.length > 0 ? path.join(' · ') : undefined}
      footer={path.length > 0 ? backButton : undefined}
    >
      {building === undefined ? (
        <BuildingList onSelect={extendPath} />
      ) : module === undefined ? (
        <ModuleList building={building} onSelect={extendPath} />
      ) : (
        <UnitList building={building} module={module} onSelect={selectUnit} />
      )}
    </Sheet>
  );
}
