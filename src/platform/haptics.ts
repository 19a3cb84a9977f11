export type HapticPattern = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(pattern: HapticPattern): void;
}
