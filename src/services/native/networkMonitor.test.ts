import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('disables reachability polling before any other use of NetInfo', () => {
  createNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  expect(NetInfo.fetch).not.toHaveBeenCalled();
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to %s, whatever the reachability', async (isConnected, expectedValue) => {
  (NetInfo.fetch as jest.Mock).mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetworkMonitor().isConnected()).toBe(expectedValue);
});
