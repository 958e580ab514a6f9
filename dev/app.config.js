const path = require('node:path');
const { getConfig } = require('expo/config');

const rootConfig = getConfig(path.join(__dirname, '..'), { skipPlugins: true }).exp;

// Expo Go and the browser ignore native settings, and asset paths are relative to this directory.
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  version: rootConfig.version,
  orientation: rootConfig.orientation,
  platforms: [...rootConfig.platforms, 'web'],
};
