import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues, randomUUID } from 'expo-crypto';

import { cipher } from './cipher';
import { getRegionDefaults } from './getRegionDefaults';
import { openUrl } from './linking';

/** The services whose libraries work wherever Expo runs, and so need no stand-in. */
export const portableServices = {
  storage: AsyncStorage,
  cipher,
  createId: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createWebSocket: (url, protocols) => new WebSocket(url, protocols),
  copyText: setStringAsync,
  getRegionDefaults,
  openUrl,
};
