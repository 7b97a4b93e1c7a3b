const { once } = require('node:events');
const net = require('node:net');

async function findFreePort() {
  const server = net.createServer();
  await once(server.listen(0), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

module.exports = { findFreePort };
