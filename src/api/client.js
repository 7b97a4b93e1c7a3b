import { AxiosError, create } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

const NETWORK_FAILURE = {
  status: 0,
  code: 'network',
  message: 'Can’t reach Backsoon. Check your connection.',
};
const TIMEOUT_FAILURE = {
  status: 0,
  code: 'timeout',
  message: 'Backsoon is taking too long to answer.',
};
const UNEXPECTED_RESPONSE = {
  code: 'unexpected_response',
  message: 'Backsoon isn’t available right now. Try again in a moment.',
};

/** Returns an axios instance that passes each failure to `onError`, then rejects with it. */
export function createApiClient({ apiBaseUrl, token, onError }) {
  const client = create({
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function rejectRequest(config, failure) {
    const error = new ApiError({ ...failure, route: formatRoute(config) });
    onError(error);
    throw error;
  }

  client.interceptors.response.use(
    (response) => {
      // No route that the app calls answers HTML. A WiFi login page must not confirm a write.
      const isHtml = response.headers['content-type']?.startsWith('text/html');
      return isHtml ? rejectRequest(response.config, NETWORK_FAILURE) : response;
    },
    (error) => {
      if (!error.isAxiosError || error.code === AxiosError.ERR_CANCELED) {
        throw error;
      }
      return rejectRequest(error.config, describeFailure(error));
    },
  );
  return client;
}

function describeFailure({ response, code }) {
  // A response that broke off after a success status confirms nothing.
  if (!response || response.status < 400) {
    return code === AxiosError.ETIMEDOUT ? TIMEOUT_FAILURE : NETWORK_FAILURE;
  }
  const body = response.data?.code ? response.data : UNEXPECTED_RESPONSE;
  return { ...body, status: response.status };
}

function formatRoute({ method, url }) {
  const [path] = url.split('?');
  return `${method.toUpperCase()} ${path.replace(UUID_PATTERN, '{id}')}`;
}
