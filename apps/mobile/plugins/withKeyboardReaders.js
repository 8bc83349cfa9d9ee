const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

// Many readers announce arrow keys when they connect or wake. Android would restart the activity for that, and so lock the scanner.
module.exports = config =>
  withAndroidManifest(config, mod => {
    const {$: activity} = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['android:configChanges'] = [...new Set([...activity['android:configChanges'].split('|'), 'navigation'])].join('|');
    return mod;
  });
