const fs = require('node:fs');
const path = require('node:path');
const addFormats = require('ajv-formats');
const yaml = require('js-yaml');
const { OpenAPIBackend } = require('openapi-backend');

const CONTRACT_PATH = path.resolve(__dirname, '../../server/openapi.yaml');

/** The server's validator accepts null for a nullable enum or reference. Ajv needs it spelled out. */
function allowNullExplicitly(key, value) {
  if (value?.nullable && value.enum) return { ...value, enum: [...value.enum, null] };
  if (value?.nullable && value.allOf) {
    return { nullable: true, type: value.type, anyOf: [...value.allOf, { enum: [null] }] };
  }
  return value;
}

/** Returns a router and validator for server/openapi.yaml. */
function loadContract() {
  const definition = yaml.load(fs.readFileSync(CONTRACT_PATH, 'utf8'));
  return new OpenAPIBackend({
    definition: JSON.parse(JSON.stringify(definition), allowNullExplicitly),
    strict: true,
    quick: true,
    customizeAjv: (ajv) => addFormats(ajv),
  }).init();
}

module.exports = { loadContract };
