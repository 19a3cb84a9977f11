import { Dimensions } from 'react-native';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

/** Call before rendering. Every test starts at the phone size. */
export function setWindowSize(sizeName: keyof typeof WINDOW_SIZES): void {
  const size = { ...WINDOW_SIZES[sizeName], scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}
