const { randomUUID } = require('node:crypto');
const os = require('node:os');
const { Client } = require('pg');

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(statement) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
async function createTemporaryDatabase() {
  const name = `backsoon_test_${randomUUID().slice(0, 8)}`;
  await executeStatement(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => executeStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

module.exports = { createTemporaryDatabase };
