const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android backs up nothing of an app that holds over 25 MB, which is about 100 pictures. So the rules keep
// pictures and spare copies out of the cloud backup, and in a transfer from phone to phone.
const RULES_FOLDER = path.join(__dirname, 'backup-rules');

function nameRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

async function copyRules(config) {
  const resources = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  await cp(RULES_FOLDER, resources, { recursive: true });
  return config;
}

module.exports = (config) => withDangerousMod(withAndroidManifest(config, nameRules), ['android', copyRules]);
