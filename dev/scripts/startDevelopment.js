const { once } = require('node:events');
const os = require('node:os');
const { parseArgs } = require('node:util');
const { startMemoryServer } = require('../memoryApi/startMemoryServer');
const { createApiClient, createHttpSender } = require('../seed/apiClient');
const { DEMO_LOGIN } = require('../seed/demoFamily');
const { prepareDemoAccount } = require('../seed/prepareDemoAccount');
const { buildDevServer, startDevServer } = require('./devServer');
const { spawnExpo } = require('./expo');

const API_PORT = process.env.PORT ?? '8080';
const APP_PORT = process.env.APP_PORT ?? '8081';

/** Links carry this machine's network address, so that a phone can open them. */
function findNetworkAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function startGoServer(host) {
  console.log('Compiling the server. The first time takes up to two minutes.');
  buildDevServer();
  return startDevServer({
    port: API_PORT,
    environment: { BASE_URL: process.env.BASE_URL ?? `http://${host}:${API_PORT}` },
    onOutput: (text) => process.stderr.write(text),
  });
}

function printSummary(rows) {
  const lines = rows.filter(Boolean).map(([label, value]) => `  ${label.padEnd(12)}${value}`);
  console.log(`\nBacksoon is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}

async function startDevelopment() {
  const { values: options } = parseArgs({
    options: { 'server-only': { type: 'boolean' }, standalone: { type: 'boolean' } },
  });
  const hasApp = !options['server-only'];
  const host = findNetworkAddress() ?? 'localhost';
  const server = await (options.standalone ? startMemoryServer(API_PORT) : startGoServer(host));
  let expo;
  try {
    const link = await prepareDemoAccount(createApiClient(createHttpSender(server.url)));
    printSummary([
      hasApp && ['App', `http://localhost:${APP_PORT} (Expo Go: exp://${host}:${APP_PORT})`],
      ['API', server.url],
      ['Demo login', `${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`],
      !options.standalone && ['Card link', link.url],
    ]);
    const stopEvents = [once(process, 'SIGINT'), once(process, 'SIGTERM'), server.exited];
    if (hasApp) {
      expo = spawnExpo(['start', 'dev', '--go', '--port', APP_PORT], {
        EXPO_PUBLIC_DEV_API_PORT: API_PORT,
      });
      stopEvents.push(once(expo, 'exit'));
    }
    await Promise.race(stopEvents);
  } finally {
    expo?.kill();
    await server.stop();
  }
}

startDevelopment().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
