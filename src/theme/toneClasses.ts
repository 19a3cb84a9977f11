import type { Tone } from './tokens';

// Spelled out because Tailwind generates only the class names that it finds in the source.
export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
  neutral: 'bg-neutral-tint',
};

export const SOLID_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger',
  info: 'bg-info',
  neutral: 'bg-neutral',
};
