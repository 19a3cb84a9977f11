/** The screens that the preview, the tests and the screenshots use. See system.css for the bars. */
export const DEVICE_SIZES = {
  small: { width: 360, height: 640, systemBars: 'compact' },
  phone: { width: 390, height: 844, systemBars: 'phone' },
  tablet: { width: 1180, height: 820, systemBars: 'compact' },
};

export type DeviceSizeName = keyof typeof DEVICE_SIZES;
