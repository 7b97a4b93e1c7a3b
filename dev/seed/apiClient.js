/** Returns a `send` function that makes requests to `baseUrl` and resolves to `{ status, body }`. */
function createHttpSender(baseUrl) {
  return async ({ method, path, headers, body }) => {
    const response = await fetch(baseUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : text };
  };
}

/** A JSON client for seeding and tests. `request` resolves to any response; the rest throw on 4xx and 5xx. */
function createApiClient(send, token) {
  const headers = {
    accept: 'application/json',
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const request = (method, path, body) => send({ method, path, headers, body });

  async function requestBody(method, path, body) {
    const response = await request(method, path, body);
    if (response.status >= 400) {
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  return {
    request,
    get: (path) => requestBody('GET', path),
    post: (path, body) => requestBody('POST', path, body),
    put: (path, body) => requestBody('PUT', path, body),
    delete: (path, body) => requestBody('DELETE', path, body),
    withToken: (newToken) => createApiClient(send, newToken),
  };
}

module.exports = { createApiClient, createHttpSender };
