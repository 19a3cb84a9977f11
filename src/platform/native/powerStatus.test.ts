import { getPowerState } from 'react-native-device-info';
import { powerStatus } from './powerStatus';

jest.mock('react-native-device-info', () => ({ getPowerState: jest.fn() }));

describe('powerStatus', () => {
  it.each([
    ['charging', true],
    ['full', true],
    ['unplugged', false],
    ['unknown', false],
  ] as const)('reports batteryState %s as isCharging %s', async (batteryState, expected) => {
    jest.mocked(getPowerState).mockResolvedValue({ batteryState });

    expect(await powerStatus.isCharging()).toBe(expected);
  });
});
