import type { StatusAppearance } from '../../components';

export const UNSENT_RECEIPT: StatusAppearance = {
  label: 'Waiting to send',
  icon: 'cloud-upload-outline',
  tone: 'neutral',
};

export const REVERSED_RECEIPT: StatusAppearance = {
  label: 'Undone',
  icon: 'undo-variant',
  tone: 'neutral',
};
