import axios, { AxiosError } from 'axios';
import { loadContract } from '../memoryApi/contract';
import { createMemoryApi } from '../memoryApi/createMemoryApi';
import { createApiClient } from '../seed/apiClient';

// React Native defines `window`, so the contract's parser expects a `location` too.
globalThis.location = new URL('file:///');
const contractPromise = loadContract();

const copyJson = (value) => value && JSON.parse(JSON.stringify(value));

/** Returns a copy of the example of the schema `schemaName` in server/openapi.yaml. */
export async function getExample(schemaName, overrides = {}) {
  const contract = await contractPromise;
  return { ...copyJson(contract.definition.components.schemas[schemaName].example), ...overrides };
}

/** Returns a mock handler that answers with `body`. */
export function respondWith(body, status = 200) {
  return jest.fn(() => ({ status, body }));
}

/** Returns a mock handler that answers with an error whose message is its `code`. */
export function respondWithError(status, code) {
  return respondWith({ code, message: code, fields: {} }, status);
}

/** Returns a mock handler whose requests wait for `handler.respond({ status, body })`. */
export function createDeferredHandler() {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  return Object.assign(
    jest.fn(() => response),
    { respond },
  );
}

/**
 * Starts an in-memory API and routes the requests of every new axios client to it.
 *
 * `handlers` maps an operationId to `({ params, query, body }) => ({ status, body })`. A test
 * may change `api.handlers` and `api.isReachable` at any time.
 */
export async function createTestApi(handlers = {}) {
  const api = {
    baseUrl: 'http://api.test',
    isReachable: true,
    handlers: {
      listShareLinks: respondWith({ items: [] }),
      listLogEntries: respondWith({ items: [] }),
      ...handlers,
    },
  };
  const memoryApi = createMemoryApi(await contractPromise, api.handlers);
  const send = async (request) => copyJson(await memoryApi.handleRequest(request));
  api.client = createApiClient(send);

  axios.defaults.adapter = async (config) => {
    if (!api.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const [path, query] = axios.getUri(config).replace(api.baseUrl, '').split('?');
    const { status, body } = await send({
      method: config.method,
      path,
      query,
      headers: { authorization: config.headers.get('authorization') },
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    });
    const response = { status, data: body, headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
  };
  return api;
}
