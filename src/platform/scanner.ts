import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface ScannerViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains barcodes, so one label is reported many times. */
  onBarcodesDetected(values: string[]): void;
  /** Reports whether the camera has a torch. Many tablets have none. */
  onTorchDetected?(hasTorch: boolean): void;
  onError(error: Error): void;
}

export interface CameraScanner {
  /** Prompts the user if they have not been asked. 'unavailable' means there is no camera. */
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** The camera preview. It fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface HardwareScannerInputProps {
  isActive: boolean;
  onScan(value: string): void;
}

/** Invisible. Receives codes from a keyboard-wedge scanner while no text field has focus. */
export type HardwareScannerInput = ComponentType<HardwareScannerInputProps>;
