const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * React Native measures text by glyph advances, and Android 15 breaks lines by glyph bounds. The
 * difference clips the last word in a box that is sized to its text (facebook/react-native#53286).
 */
module.exports = function withAdvanceTextWidth(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return stylesConfig;
  });
};
