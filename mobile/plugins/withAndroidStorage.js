const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB by default. This holds the largest backup three times over.
const STORE_SIZE_MB = 512;

// With no <include>, Android backs up everything that is not excluded.
const EXCLUDE_SECRETS = '<exclude domain="sharedpref" path="SecureStore.xml"/>';
const RULES = {
  backup_rules: `<full-backup-content>${EXCLUDE_SECRETS}</full-backup-content>`,
  extraction_rules:
    `<data-extraction-rules><cloud-backup>${EXCLUDE_SECRETS}</cloud-backup>` +
    `<device-transfer>${EXCLUDE_SECRETS}</device-transfer></data-extraction-rules>`,
};

const withLargerStore = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORE_SIZE_MB),
    );
    return mod;
  });

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/extraction_rules',
    });
    return mod;
  });

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(RULES)) {
        await writeFile(
          path.join(folder, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
        );
      }
      return mod;
    },
  ]);

module.exports = (config) => withRuleFiles(withRulesInManifest(withLargerStore(config)));
