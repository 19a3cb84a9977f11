import type { Tone } from '../theme/tokens';
import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'bell-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};
