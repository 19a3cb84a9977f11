import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticPattern, Haptics } from '../haptics';

const FEEDBACK_TYPES: Record<HapticPattern, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  play: pattern => trigger(FEEDBACK_TYPES[pattern]),
};
