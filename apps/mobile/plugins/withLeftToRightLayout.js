const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The app's text is English. Android would still mirror the layout for a right-to-left system
 * language, which reverses the board's columns and its scroll offsets.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
