import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkStatus } from './createNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

describe('createNetworkStatus', () => {
  it.each([
    ['wifi', true, { isConnected: true, isWifi: true }],
    ['cellular', true, { isConnected: true, isWifi: false }],
    ['none', false, { isConnected: false, isWifi: false }],
    ['unknown', null, { isConnected: true, isWifi: false }],
  ])('reports type %s with isConnected %s as %j', async (type, isConnected, expected) => {
    jest.mocked(NetInfo.fetch).mockResolvedValue({ type, isConnected } as NetInfoState);

    expect(await createNetworkStatus().getState()).toEqual(expected);
  });

  it("turns off the library's requests to a third party", () => {
    createNetworkStatus();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});
