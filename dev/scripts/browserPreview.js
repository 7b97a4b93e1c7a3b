const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');
const { runExpo } = require('./expo');
const { BUILD_DIRECTORY } = require('./paths');

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'browser-preview');

function exportBrowserPreview() {
  return runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev']);
}

/** Serves the exported dev app on a free loopback port. */
async function serveBrowserPreview() {
  const server = http.createServer(sirv(OUTPUT_DIRECTORY, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Returns Playwright's storage state for a device that holds a sign-in response. */
function createSignedInStorage(authentication, origin) {
  const value = JSON.stringify(authentication);
  const localStorage = [{ name: 'backsoon.secret.authentication', value }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

module.exports = { createSignedInStorage, exportBrowserPreview, serveBrowserPreview };
