const fs = require('node:fs');
const path = require('node:path');
const addFormats = require('ajv-formats');
const yaml = require('js-yaml');
const { OpenAPIBackend } = require('openapi-backend');

const CONTRACT_PATH = path.resolve(__dirname, '../../server/openapi.yaml');

/** Returns a router and validator for server/openapi.yaml. */
function loadContract() {
  return new OpenAPIBackend({
    definition: yaml.load(fs.readFileSync(CONTRACT_PATH, 'utf8')),
    strict: true,
    quick: true,
    customizeAjv: (ajv) => addFormats(ajv),
  }).init();
}

module.exports = { loadContract };
