export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

const FILL_COLORS = {
  primaryFill: '#6265F0',
  headerChip: '#4E51C0',
  dangerFill: '#E11D48',
  successFill: '#047857',
  onFill: '#FFFFFF',
  markAccent: '#C7D2FE',
  scrim: '#020617A6',
};

export const LIGHT_COLORS = {
  ...FILL_COLORS,
  background: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  text: '#0F172A',
  secondaryText: '#58687E',
  cardBorder: '#DBEAFE',
  inputBorder: '#7C8BA1',
  primary: '#5558E3',
  primaryTint: '#EBECFD',
  success: '#047857',
  successTint: '#E1F6EF',
  warning: '#B45309',
  warningTint: '#FEF3E0',
  danger: '#BE123C',
  dangerTint: '#FEE7EB',
  info: '#1D4ED8',
  infoTint: '#E6EFFE',
  neutral: '#475569',
  neutralTint: '#E2E8F0',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FILL_COLORS,
  background: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  text: '#F1F5F9',
  secondaryText: '#A9B6C7',
  cardBorder: '#334155',
  inputBorder: '#718198',
  primary: '#8B95F9',
  primaryTint: '#273152',
  success: '#10B981',
  successTint: '#1C3B44',
  warning: '#F59E0B',
  warningTint: '#393835',
  danger: '#FB7185',
  dangerTint: '#392C3F',
  info: '#60A5FA',
  infoTint: '#223452',
  neutral: '#CBD5E1',
  neutralTint: '#334155',
};

export const FLOATING_SHADOWS = {
  light: '0 6px 20px #0F172A1F',
  dark: '0 6px 20px #02061780',
};

/** Added to Tailwind's own 8, 12 and 16. */
export const RADII = { card: '20px', bar: '28px', sheet: '32px' };

export const GUTTER = 16;
export const CARD_GAP = 12;
export const MAXIMUM_CONTENT_WIDTH = 760;

/** `primaryTint` becomes `primary-tint`, as in the class `bg-primary-tint`. */
export function formatClassName(colorName: string): string {
  return colorName.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}
