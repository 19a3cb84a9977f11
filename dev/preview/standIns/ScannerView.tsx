import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScannerViewProps } from '../../../src/platform/scanner';
import { getDevice } from '../device';
import { decodeWebcam } from './decodeWebcam';

// A computer without a usable webcam still scans the panel's sample barcodes.
const MISSING_WEBCAM_ERRORS = [
  'NotAllowedError',
  'NotFoundError',
  'NotReadableError',
  'NotSupportedError',
];

export function ScannerView({
  isActive,
  isTorchOn,
  onBarcodesDetected,
  onError,
}: ScannerViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportBarcodes = useEffectEvent(onBarcodesDetected);
  const reportError = useEffectEvent((error: Error) => {
    if (!MISSING_WEBCAM_ERRORS.includes(error.name)) {
      onError(error);
    }
  });

  useEffect(() => {
    if (!isActive || !videoRef.current) {
      return;
    }
    const controller = new AbortController();
    decodeWebcam(videoRef.current, controller.signal, reportBarcodes).catch(reportError);
    const unsubscribe = getDevice().cameraFrames.subscribe(reportBarcodes);
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      className="webcam"
      data-torch={isTorchOn}
      autoPlay
      muted
      playsInline
      aria-hidden
    />
  );
}
