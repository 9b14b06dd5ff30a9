const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => {
    AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

function assignThemeAccent(config) {
  AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Colors Android's date and time dialogs. datetimepicker's own plugin would force them to be light. */
module.exports = function withAccentColor(config, { light, dark }) {
  const withLight = withAndroidColors(config, createColorMod(light));
  const withDark = withAndroidColorsNight(withLight, createColorMod(dark));
  return withAndroidStyles(withDark, assignThemeAccent);
};
