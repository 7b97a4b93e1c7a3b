const { createRecord, updateRecord } = require('./records');
const { NOT_FOUND } = require('./responses');

const DEFAULT_VALUES = { timeZone: 'UTC', currency: 'USD', emergencyNumber: '911' };

/** Returns a guide with blank singletons and empty collections. */
function createGuide(guideSchema) {
  return Object.fromEntries(
    Object.entries(guideSchema.properties).map(([key, schema]) => [
      key,
      schema.type === 'array' ? [] : createRecord(schema, DEFAULT_VALUES),
    ]),
  );
}

/** Maps a path such as `/v1/safety-info` to its key in the guide, `safetyInfo`. */
function getGuideKey(path) {
  const resourceName = /^\/v1\/([a-z-]+)(\/\{id\})?$/.exec(path)?.[1];
  return resourceName?.replace(/-(.)/g, (match, letter) => letter.toUpperCase());
}

function handleCollectionRequest(schema, records, { method, params, body }) {
  const id = params.id ?? body?.id;
  const record = records.find((candidate) => candidate.id === id);
  if (method === 'post') {
    if (!record) records.push(createRecord(schema, body));
    return { status: 201, body: record ?? records.at(-1) };
  }
  if (!id) return { status: 200, body: { items: records } };
  if (!record) return NOT_FOUND;
  if (method === 'put') return updateRecord(schema, record, body);
  if (method === 'delete') {
    records.splice(records.indexOf(record), 1);
    return { status: 204 };
  }
  return { status: 200, body: record };
}

/** Serves every singleton and collection of the guide. Returns undefined for other paths. */
function handleRecordRequest(guideSchema, guide, operationPath, request) {
  const key = getGuideKey(operationPath);
  const schema = guideSchema.properties[key];
  if (!schema) return undefined;
  if (schema.type === 'array') return handleCollectionRequest(schema.items, guide[key], request);
  if (request.method === 'put') return updateRecord(schema, guide[key], request.body);
  return { status: 200, body: guide[key] };
}

/** Photos are not stored, so a photo change answers with the child as it is. */
function handlePhotoChange({ account, params }) {
  const child = account.guide.children.find(({ id }) => id === params.id);
  return child ? { status: 200, body: child } : NOT_FOUND;
}

module.exports = { createGuide, handlePhotoChange, handleRecordRequest };
