const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');
const which = require('which');
const { BUILD_DIRECTORY, SERVER_DIRECTORY } = require('./paths');

const EXECUTABLE_PATH = path.join(BUILD_DIRECTORY, 'backsoon-dev');
const READINESS_POLL_INTERVAL_MS = 50;

/** Compiles server/dev. */
function buildDevServer() {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl.');
  }
  const { status } = spawnSync('go', ['build', '-o', EXECUTABLE_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`go build ./dev exited with status ${status}.`);
}

function isServerReady(url) {
  return fetch(`${url}/readyz`).then(
    (response) => response.ok,
    () => false,
  );
}

/**
 * Starts the compiled server and resolves once it is ready. If it exits first, the error
 * holds its last line of output, which names the cause.
 */
async function startDevServer({ port, environment, onOutput }) {
  const url = `http://localhost:${port}`;
  if (await isServerReady(url)) {
    throw new Error(`Port ${port} is in use. Stop the other server, or set PORT.`);
  }
  const server = spawn(EXECUTABLE_PATH, {
    env: { ...process.env, ...environment, PORT: String(port) },
  });
  const exited = once(server, 'close');
  let startupOutput = '';
  let handleOutput = (text) => (startupOutput += text);
  for (const stream of [server.stdout, server.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => handleOutput(text));
  }

  while (!(await isServerReady(url))) {
    if (await Promise.race([exited, delay(READINESS_POLL_INTERVAL_MS)])) {
      throw new Error(startupOutput.trim().split('\n').at(-1));
    }
  }
  handleOutput = onOutput;

  function stop() {
    server.kill();
    return exited;
  }
  return { url, exited, stop };
}

module.exports = { buildDevServer, isServerReady, startDevServer };
