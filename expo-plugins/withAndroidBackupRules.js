const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const RULES_DIRECTORY = path.join(__dirname, 'backup-rules');

async function copyRuleFiles(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    config.modRequest.projectRoot,
  );
  await fs.cp(RULES_DIRECTORY, path.join(resourceDirectory, 'xml'), { recursive: true });
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Replaces expo-secure-store's rules, which back up shared preferences only and so omit the song
 * database. SecureStore stays excluded, because its encryption key does not leave the device.
 */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', copyRuleFiles]),
    referenceRuleFiles,
  );
};
