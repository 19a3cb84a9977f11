import { getPowerState } from 'react-native-device-info';
import type { PowerStatus } from '../background';

export const powerStatus: PowerStatus = {
  // The library's isBatteryCharging is false for a full battery, as in a device left in its dock.
  async isCharging() {
    const { batteryState } = await getPowerState();
    return batteryState === 'charging' || batteryState === 'full';
  },
};
