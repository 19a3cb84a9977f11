/** The screens that the preview, the tests and the screenshots use. See system.css for the bars. */
export const DEVICE_SIZES = {
  small: { width: 360, height: 640, systemBars: 'compact', fontScale: 1 },
  phone: { width: 390, height: 844, systemBars: 'phone', fontScale: 1 },
  largeText: { width: 390, height: 844, systemBars: 'phone', fontScale: 2 },
  landscape: { width: 844, height: 390, systemBars: 'landscape', fontScale: 1 },
  tablet: { width: 1180, height: 820, systemBars: 'compact', fontScale: 1 },
  tabletPortrait: { width: 744, height: 1133, systemBars: 'compact', fontScale: 1 },
};

export type DeviceSizeName = keyof typeof DEVICE_SIZES;
