const { randomUUID } = require('node:crypto');
const { createErrorResponse, NOT_FOUND } = require('./responses');

const EMPTY_VALUES = { string: '', boolean: false, integer: 0, array: [] };

function listProperties(schema) {
  return Object.assign({}, schema.properties, ...(schema.allOf ?? []).map(listProperties));
}

/** Builds a record with exactly the properties of `schema`; omitted ones are empty. */
function buildRecord(schema, values) {
  return Object.fromEntries(
    Object.entries(listProperties(schema)).map(([name, property]) => [
      name,
      values[name] ?? (property.nullable ? null : EMPTY_VALUES[property.type]),
    ]),
  );
}

function createRecord(schema, values) {
  const now = new Date().toISOString();
  const id = values.id ?? randomUUID();
  return buildRecord(schema, { ...values, id, version: 1, createdAt: now, updatedAt: now });
}

/** Replaces the fields of `record` in place, unless `values.version` is stale. */
function updateRecord(schema, record, values) {
  if (!record) return NOT_FOUND;
  if (values.version !== undefined && values.version !== record.version) {
    const message = 'This was changed on another device.';
    return createErrorResponse(409, 'version_conflict', message, { current: record });
  }
  const { id, createdAt, photoUrl } = record;
  const metadata = { id, createdAt, photoUrl, version: record.version + 1 };
  const updatedAt = new Date().toISOString();
  Object.assign(record, buildRecord(schema, { ...values, ...metadata, updatedAt }));
  return { status: 200, body: record };
}

module.exports = { createRecord, updateRecord };
