const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** The session token is encrypted with a key that never leaves the device, so a restored copy could not be read. */
const EXCLUSIONS = ['SecureStore', 'SecureStore.xml']
  .map((name) => `<exclude domain="sharedpref" path="${name}"/>`)
  .join('');

const RULE_FILES = {
  'backup_rules.xml': `<full-backup-content>${EXCLUSIONS}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${EXCLUSIONS}</cloud-backup><device-transfer>${EXCLUSIONS}</device-transfer></data-extraction-rules>`,
};

function writeRuleFiles(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(directory, { recursive: true });
  for (const [fileName, xml] of Object.entries(RULE_FILES)) writeFileSync(path.join(directory, fileName), xml);
  return modConfig;
}

function referToRuleFiles(modConfig) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return modConfig;
}

/** Puts the player's data in Android's own backup. The rules of expo-secure-store would leave the database out. */
module.exports = function withAndroidBackup(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referToRuleFiles);
};
