import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo would otherwise poll a third party's server to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` with the current state and each change. Unknown is online. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
