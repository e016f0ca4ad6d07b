import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/${RULES_NAME}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return mod;
    },
  ]);

/** Private pets stay on the device. From Android 12, `allowBackup` no longer stops a transfer. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': `@xml/${RULES_NAME}`,
    });
    return mod;
  });

export default withoutAndroidBackup;
