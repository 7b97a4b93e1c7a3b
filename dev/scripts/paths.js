const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY: path.join(PROJECT_DIRECTORY, 'server'),
  BUILD_DIRECTORY: path.join(PROJECT_DIRECTORY, 'build'),
};
