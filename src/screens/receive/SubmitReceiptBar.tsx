import { useNavigation } from '@react-navigation/native';
import { ActionBar, Banner, Button } from '../../components';
import { announce } from '../../components/announce';
import { useServices } from '../../context/ServicesContext';
import { isLineOpen, isNoteMissing } from '../../domain/receiving/lineRules';
import { getLineCount, hasCountedPieces, listCounts } from '../../domain/receiving/receiptDraft';
import { applyDraftToLines } from '../../domain/receiving/shipmentRules';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { submitReceipt } from '../../features/shipments/receiptThunks';
import { useReceiptDraft } from '../../features/shipments/useReceiptDraft';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToast } from '../../hooks/useToast';
import type { Shipment, ShipmentLine } from '../../services/generated';
import { formatProgress } from '../shipments/formatProgress';

interface SubmitReceiptBarProps {
  shipment: Shipment;
  onOpenLine(line: ShipmentLine): void;
}

export function SubmitReceiptBar({ shipment, onOpenLine }: SubmitReceiptBarProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const isLargeText = useIsLargeText();
  const draft = useReceiptDraft(shipment.id);

  const countedLines = applyDraftToLines(shipment.lines, draft);
  const lineMissingNote = shipment.lines.find(line =>
    isNoteMissing(line, getLineCount(draft, line)),
  );
  const canSubmit = listCounts(draft).some(hasCountedPieces) && !lineMissingNote;
  const isComplete = !countedLines.some(isLineOpen);
  const summary = { label: 'Counted', value: formatProgress(countedLines) };

  const [submit, isSubmitting] = useAsyncAction(async () => {
    await dispatch(submitReceipt(shipment.id));
    haptics.play('success');
    if (isOffline) {
      showToast({ message: "Receipt saved. It will be sent when you're online." });
    } else {
      // The shipment's screen shows the outcome, and a toast would cover a request for review.
      announce('Receipt submitted');
    }
    navigation.goBack();
  });

  const notice = lineMissingNote && (
    <Banner
      tone="warning"
      message={`${lineMissingNote.partNumber} is more than 10% over.`}
      action={{ label: 'Add a note', onPress: () => onOpenLine(lineMissingNote) }}
    />
  );

  // At large text, the camera and the summary together would leave no room for a row.
  return (
    <ActionBar {...(!isLargeText && summary)} notice={notice}>
      <Button
        label="Submit receipt"
        icon={isComplete ? 'check' : undefined}
        variant={isComplete ? 'success' : 'primary'}
        isDisabled={!canSubmit}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </ActionBar>
  );
}
