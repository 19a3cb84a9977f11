import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, FilterChips, SegmentedControl, Sheet, Text } from '../../components';
import { useBuildings, useModules } from '../../features/catalog/catalogHooks';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { shareLabels } from '../../features/stock/shareLabels';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Paper } from '../../services/generated';

const PAPER_OPTIONS: { value: Paper; label: string }[] = [
  { value: 'letter', label: 'Letter' },
  { value: 'a4', label: 'A4' },
];

const PAPER_HINTS: Record<Paper, string> = {
  letter: '30 labels a sheet, as Avery 5160. Print at actual size.',
  a4: '24 labels a sheet, as Avery L7159. Print at actual size.',
};

interface LabelScope {
  building: string | null;
  module: string | null;
}

interface LabelsSheetProps {
  isOpen: boolean;
  initialScope?: LabelScope;
  onClose(): void;
}

interface ScopeChipsProps {
  label: string;
  allLabel: string;
  names?: string[];
  value: string | null;
  onChange(value: string | null): void;
}

function ScopeChips({ allLabel, names = [], ...chipProps }: ScopeChipsProps) {
  const options = [
    { value: null, label: allLabel },
    ...names.map(name => ({ value: name, label: name })),
  ];
  return (
    <View>
      <Text variant="label">{chipProps.label}</Text>
      <View className="-mx-5 pl-1">
        <FilterChips options={options} {...chipProps} />
      </View>
    </View>
  );
}

interface ScopePickerProps {
  scope: LabelScope;
  onChange(scope: LabelScope): void;
}

/** Apart from the sheet, so that the locations are read only once it opens. */
function ScopePicker({ scope: { building, module }, onChange }: ScopePickerProps) {
  const { data: buildings } = useBuildings();
  const { data: modules } = useModules(building ?? '');
  return (
    <>
      <ScopeChips
        label="Building"
        allLabel="Whole site"
        names={buildings}
        value={building}
        onChange={name => onChange({ building: name, module: null })}
      />
      {building !== null && (
        <ScopeChips
          label="Module"
          allLabel="All modules"
          names={modules}
          value={module}
          onChange={name => onChange({ building, module: name })}
        />
      )}
    </>
  );
}

export function LabelsSheet({ isOpen, initialScope, onClose }: LabelsSheetProps) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [scope, setScope] = useState(initialScope ?? { building: null, module: null });
  const [paper, setPaper] = useState<Paper>('letter');
  const [sharePdf, isSharing] = useAsyncAction(async () => {
    await dispatch(shareLabels({ building: scope.building, module: scope.module, paper }));
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Bin labels"
      subtitle="Each has a QR code, location and part."
      footer={
        <Button
          label="Share PDF"
          icon="export-variant"
          isLoading={isSharing}
          isDisabled={isOffline}
          onPress={sharePdf}
        />
      }
    >
      <ScopePicker scope={scope} onChange={setScope} />
      <View className="gap-1.5">
        <Text variant="label">Paper</Text>
        <SegmentedControl<Paper>
          label="Paper"
          options={PAPER_OPTIONS}
          value={paper}
          onChange={setPaper}
        />
        <Text variant="caption">{PAPER_HINTS[paper]}</Text>
      </View>
      {isOffline && (
        <Banner tone="warning" icon="cloud-off-outline" message="Available when online" />
      )}
    </Sheet>
  );
}
