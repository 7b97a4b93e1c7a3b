import { AxiosError } from 'axios';

import { createApiClient } from './client';

const CHILD_PATH = '/v1/children/3f2b8c1e-7a4d-4e0b-9c55-0d1e2f3a4b5c?after=2027';

/** Sends one request to `adapter` and returns its rejection. */
function getRejection(adapter) {
  const api = createApiClient({ apiBaseUrl: 'http://api.test', token: 'TOKEN', onError() {} });
  return api.put(CHILD_PATH, { allergies: 'PEANUT' }, { adapter }).catch((error) => error);
}

const failWith = (code, response) => (config) =>
  Promise.reject(new AxiosError('Failed', code, config, {}, response));
const respondWith = (status, data) => failWith(AxiosError.ERR_BAD_RESPONSE, { status, data });

test('a refusal carries the code, message and fields of the server', async () => {
  const body = { code: 'invalid_request', message: 'Check the name.', fields: { name: 'Empty.' } };

  expect(await getRejection(respondWith(400, body))).toMatchObject({
    ...body,
    status: 400,
    isRetryable: false,
  });
});

test.each([
  ['no response', failWith(AxiosError.ERR_NETWORK), 'network'],
  ['a timeout', failWith(AxiosError.ETIMEDOUT), 'timeout'],
  ['a response that broke off', respondWith(200), 'network'],
  ['the error page of a proxy', respondWith(502, '<h1>Bad gateway</h1>'), 'unexpected_response'],
  ['a rate limit', respondWith(429, { code: 'rate_limited', message: 'Wait.' }), 'rate_limited'],
  [
    'the login page of a WiFi network',
    async (config) => ({ config, status: 200, headers: { 'content-type': 'text/html' }, data: '' }),
    'network',
  ],
])('%s is retryable', async (description, adapter, expectedCode) => {
  expect(await getRejection(adapter)).toMatchObject({ code: expectedCode, isRetryable: true });
});

test('an error holds the route pattern and nothing else of the request', async () => {
  const error = await getRejection(failWith(AxiosError.ERR_NETWORK));

  expect(error.route).toBe('PUT /v1/children/{id}');
  expect(JSON.stringify(error)).not.toMatch(/TOKEN|PEANUT|3f2b8c1e|api\.test/);
});
