const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares the `fetch` background mode, which Etapa does not use. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
