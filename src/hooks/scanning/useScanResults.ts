import { useEffect, useRef, useState } from 'react';
import { announce } from '../../components/announce';
import { useServices } from '../../context/ServicesContext';
import type { HapticPattern } from '../../platform/haptics';
import type { ScanRecord, ScanResult, ScanStatus } from './scanResult';

/** How long the frame keeps the colour of a result. */
export const STATUS_DURATION_MS = 1500;
const MAXIMUM_RECORD_COUNT = 10;

const HAPTIC_PATTERNS: Record<ScanStatus, HapticPattern> = {
  matched: 'success',
  warning: 'warning',
  notFound: 'error',
};

/** Keeps the last results, newest first, and signals each by colour, haptic and speech. */
export function useScanResults() {
  const { haptics } = useServices();
  const nextId = useRef(1);
  const [records, setRecords] = useState<ScanRecord[]>([]);
  const [expiredId, setExpiredId] = useState<number>();
  const latestRecord = records[0];
  const latestId = latestRecord?.id;

  useEffect(() => {
    if (latestId === undefined) {
      return;
    }
    const timer = setTimeout(() => setExpiredId(latestId), STATUS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [latestId]);

  function reportResult(result: ScanResult) {
    const record = { ...result, id: nextId.current++ };
    // An older action, such as Undo, may no longer apply.
    setRecords(current => [record, ...current.map(removeOptions)].slice(0, MAXIMUM_RECORD_COUNT));
    haptics.play(HAPTIC_PATTERNS[result.status]);
    announce(result.detail ? `${result.title}. ${result.detail}` : result.title);
  }

  return {
    records,
    frameStatus: latestRecord && latestId !== expiredId ? latestRecord.status : ('ready' as const),
    reportResult,
    dismissOptions: () => setRecords(current => current.map(removeOptions)),
  };
}

function removeOptions(record: ScanRecord): ScanRecord {
  return { ...record, action: undefined, choices: undefined };
}
