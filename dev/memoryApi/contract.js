const fs = require('node:fs');
const path = require('node:path');
const addFormats = require('ajv-formats');
const yaml = require('js-yaml');
const { OpenAPIBackend } = require('openapi-backend');

const CONTRACT_PATH = path.resolve(__dirname, '../../server/openapi.yaml');

/** The server's validator accepts null for a nullable enum. Ajv needs it listed. */
function listNullInEnum(key, value) {
  return value?.nullable && value.enum ? { ...value, enum: [...value.enum, null] } : value;
}

/** Returns a router and validator for server/openapi.yaml. */
function loadContract() {
  const definition = yaml.load(fs.readFileSync(CONTRACT_PATH, 'utf8'));
  return new OpenAPIBackend({
    definition: JSON.parse(JSON.stringify(definition), listNullInEnum),
    strict: true,
    quick: true,
    customizeAjv: (ajv) => addFormats(ajv),
  }).init();
}

module.exports = { loadContract };
