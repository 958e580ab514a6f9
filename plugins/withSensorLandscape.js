const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * `orientation: 'landscape'` gives Android one direction. The lock that the app sets at launch
 * ends with its activity, and the background task can keep the process running for a second one.
 */
module.exports = function withSensorLandscape(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$['android:screenOrientation'] = 'sensorLandscape';
    return modConfig;
  });
};
