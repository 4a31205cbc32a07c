const { withAndroidManifest } = require('expo/config-plugins');

const WRITE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** From API 30 an app adds to the photo library without a permission, so none is requested. */
module.exports = function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      (element) => element.$['android:name'] === WRITE_PERMISSION,
    );
    permission.$['android:maxSdkVersion'] = '29';
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return modConfig;
  });
};
