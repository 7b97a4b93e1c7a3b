import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices } from '../../dev/testing/createTestServices';
import { useDeviceStateTracking } from './useDeviceStateTracking';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

function renderDeviceState() {
  const { network } = createTestServices();
  const { result } = renderHook(() => {
    useDeviceStateTracking(network);
    return { isOnline: useIsOnline(), isForeground: useIsForeground() };
  });
  return { network, result };
}

test('losing the connection is reported', () => {
  const { network, result } = renderDeviceState();
  act(() => network.setIsOnline(false));

  expect(result.current.isOnline).toBe(false);
});

test.each([
  ['background', false],
  ['inactive', true],
  ['active', true],
])('in the app state %s, isForeground is %s', (appState, expectedIsForeground) => {
  const { result } = renderDeviceState();
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleChange(appState));

  expect(result.current.isForeground).toBe(expectedIsForeground);
});
