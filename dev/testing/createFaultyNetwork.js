import axios, { AxiosError } from 'axios';

/**
 * An axios adapter in front of the in-memory API. Each request takes the next of `faults`:
 * 'none', 'dropRequest', 'dropResponse', 'serverError', 'delayRequest' or 'delayResponse'.
 * A delayed message waits for `releaseDelayed()`.
 */
export function createFaultyNetwork() {
  const sendRequest = axios.defaults.adapter;
  const delayedMessages = [];
  const waitForRelease = () => new Promise((resolve) => delayedMessages.push(resolve));

  function failRequest(config, response) {
    throw new AxiosError('Request failed', AxiosError.ERR_NETWORK, config, {}, response);
  }

  const senders = {
    none: sendRequest,
    dropRequest: async (config) => failRequest(config),
    dropResponse: (config) => sendRequest(config).finally(() => failRequest(config)),
    serverError: async (config) => failRequest(config, { status: 503, data: 'Unavailable' }),
    delayRequest: (config) => waitForRelease().then(() => sendRequest(config)),
    delayResponse: (config) => sendRequest(config).finally(waitForRelease),
  };

  const network = {
    faults: [],
    requests: [],
    adapter(config) {
      network.requests.push(`${config.method.toUpperCase()} ${config.url}`);
      return senders[network.faults.shift() ?? 'none'](config);
    },
    releaseDelayed: () => delayedMessages.splice(0).forEach((release) => release()),
  };
  return network;
}
