const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

// Expo's Android template launches on a stretched placeholder picture. This launches on the
// system's light or dark background, as iOS does.
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: { name: 'Theme.App.SplashScreen', parent: 'AppTheme' },
      name: 'android:windowBackground',
      value: '?android:attr/colorBackground',
    });
    return mod;
  });
