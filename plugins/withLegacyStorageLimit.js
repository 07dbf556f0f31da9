const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits the storage permission to Android 9 and older, where expo-image-picker requires it to open the camera.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME);
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });
};
