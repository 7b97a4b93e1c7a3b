const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { PROJECT_DIRECTORY } = require('./paths');

/** Runs the Expo CLI offline, so that it needs no Expo account and no network. */
function spawnExpo(args, environment = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
}

async function runExpo(args, environment) {
  const [exitCode] = await once(spawnExpo(args, environment), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with status ${exitCode}.`);
}

module.exports = { runExpo, spawnExpo };
