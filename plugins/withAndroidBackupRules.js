const { copyFile, mkdir } = require('node:fs/promises');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

/**
 * Keeps all app data out of cloud backups, and lets a direct transfer to a new phone carry the library.
 * The rules apply from Android 12; `android.allowBackup` covers older versions.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithReference = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(configWithReference, [
    'android',
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await copyFile(require.resolve('./dataExtractionRules.xml'), join(xmlDirectory, `${RESOURCE_NAME}.xml`));
      return modConfig;
    },
  ]);
};
