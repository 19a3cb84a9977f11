import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { createFrameFilter } from '../../domain/barcode/createFrameFilter';
import { parseBarcode } from '../../domain/barcode/parseBarcode';
import { getErrorMessage } from '../../services/errorMessages';
import type { ScanHandler, ScanRecord, ScanResult, ScanStatus } from './scanResult';
import { useScanResults } from './useScanResults';
import { useWedgeScans } from './useWedgeScans';

export interface Scanner {
  /** The last results, newest first. */
  records: ScanRecord[];
  frameStatus: ScanStatus | 'ready';
  /** Handles a typed or wedge-scanned code. */
  submitCode(text: string): void;
  /** Handles the codes in a camera frame that were not in view before. */
  submitFrame(values: string[]): void;
  /** Removes the latest result's action and choices. */
  dismissOptions(): void;
}

/** A label often has several barcodes, of which one is known. Returns the first result for it. */
async function handleCodes(texts: string[], handleScan: ScanHandler) {
  let firstMiss: ScanResult | undefined;
  try {
    for (const barcode of texts.map(parseBarcode).filter(({ text }) => text !== '')) {
      const result = await handleScan(barcode);
      if (result.status !== 'notFound') {
        return result;
      }
      firstMiss ??= result;
    }
  } catch (error) {
    const detail = getErrorMessage(error);
    return { status: 'warning', title: "That scan didn't work", detail } satisfies ScanResult;
  }
  return firstMiss;
}

/** Passes camera, wedge and typed codes to `handleScan`, one at a time, and reports the results. */
export function useScanner(handleScan: ScanHandler, { isEnabled = true } = {}): Scanner {
  const navigation = useNavigation();
  const { records, frameStatus, reportResult, dismissOptions } = useScanResults();
  const [filterFrame] = useState(createFrameFilter);
  const lastTask = useRef(Promise.resolve());
  const latestHandler = useRef(handleScan);
  useLayoutEffect(() => {
    latestHandler.current = handleScan;
  });
  const isAccepting = isEnabled && records[0]?.choices === undefined;

  function enqueueCodes(texts: string[], { isMissReported }: { isMissReported: boolean }) {
    lastTask.current = lastTask.current.then(async () => {
      // The previous code may have opened another screen.
      if (!navigation.isFocused()) {
        return;
      }
      const result = await handleCodes(texts, latestHandler.current);
      if (result && (isMissReported || result.status !== 'notFound')) {
        reportResult(result);
      }
    });
  }

  function submitCode(text: string) {
    enqueueCodes([text], { isMissReported: true });
  }

  function submitFrame(values: string[]) {
    // The filter also sees ignored frames, so that a label still in view is not counted afterwards.
    const newValues = filterFrame(values, Date.now());
    if (isAccepting && newValues.length > 0) {
      // An unknown code beside one already handled, such as a serial number, is no error.
      enqueueCodes(newValues, { isMissReported: newValues.length === new Set(values).size });
    }
  }

  useWedgeScans(submitCode, isAccepting);
  return { records, frameStatus, submitCode, submitFrame, dismissOptions };
}
