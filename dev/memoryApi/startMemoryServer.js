const { once } = require('node:events');
const http = require('node:http');
const { text } = require('node:stream/consumers');
const { loadContract } = require('./contract');
const { createMemoryApi } = require('./createMemoryApi');
const { createErrorResponse } = require('./responses');

const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

async function answerRequest(api, request) {
  const { method, headers } = request;
  if (method === 'OPTIONS') return { status: 204 };
  const [path, query] = request.url.split('?');
  const bodyText = await text(request);
  const isJson = bodyText && headers['content-type']?.includes('json');
  const body = isJson ? JSON.parse(bodyText) : undefined;
  return api.handleRequest({ method, path, query, headers, body });
}

/** Serves the in-memory API over HTTP. Port 0 picks a free port. */
async function startMemoryServer(port) {
  const api = createMemoryApi(await loadContract());
  const server = http.createServer(async (request, response) => {
    const { status, body } = await answerRequest(api, request).catch((error) =>
      createErrorResponse(400, 'invalid_request', error.message),
    );
    response.writeHead(status, RESPONSE_HEADERS).end(JSON.stringify(body));
  });
  await once(server.listen(port), 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    exited: once(server, 'close'),
    stop: () => server.close().closeAllConnections(),
  };
}

module.exports = { startMemoryServer };
