import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the machine that serves the bundle. */
export function getApiBaseUrl() {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';
  if (Platform.OS === 'web') {
    // Each end-to-end test starts its own server and injects that server's address.
    return window.backsoonApiBaseUrl ?? `http://${window.location.hostname}:${port}`;
  }
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  return `http://${hostname}:${port}`;
}
