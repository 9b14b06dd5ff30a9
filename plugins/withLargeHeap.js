const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** expo-file-system decodes a file on the Java heap, where a 100 MB backup exceeds the default limit. */
module.exports = function withLargeHeap(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:largeHeap'] = 'true';
    return manifestConfig;
  });
};
