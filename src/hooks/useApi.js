import { useAuthentication } from '../context/AuthenticationContext';
import { useServices } from '../context/ServicesContext';

/** Returns the axios instance of the signed-in account. */
export function useApi() {
  return useAuthentication().account.api;
}

/** For a connection that axios does not make, such as a WebSocket. */
export function useApiCredentials() {
  return { apiBaseUrl: useServices().apiBaseUrl, token: useAuthentication().account.token };
}
