import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('../services/logWarning');

const { configure, refresh, addEventListener } = jest.mocked(NetInfo);

describe.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'none', isConnected: false }, false],
])('in the state %j', (state, expected) => {
  it(`resolves checkConnection with ${expected}`, async () => {
    refresh.mockResolvedValue(state);

    expect(await createNetworkMonitor().checkConnection()).toBe(expected);
  });

  it(`calls a subscriber with ${expected}`, () => {
    addEventListener.mockImplementation((handleState) => handleState(state));
    const listener = jest.fn();

    createNetworkMonitor().subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

it('assumes a connection when the native module rejects', async () => {
  refresh.mockRejectedValue(new Error('SecurityException'));

  expect(await createNetworkMonitor().checkConnection()).toBe(true);
});

it('disables the reachability probe', () => {
  createNetworkMonitor();

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
