const releaseConfig = require('../app.config');

// Asset paths are relative to the project root, which here is this directory.
const relocatedConfig = JSON.parse(JSON.stringify(releaseConfig), (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value,
);

// Plugins configure native builds. This entry runs in Expo Go and in the browser.
module.exports = {
  ...relocatedConfig,
  plugins: [],
  web: { favicon: require.resolve('../assets/favicon.png') },
};
