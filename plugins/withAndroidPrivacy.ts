import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** ML Kit has no setting for its usage metrics. These components upload them. */
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TELEMETRY_SERVICES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TELEMETRY_RECEIVERS = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

/** The editor's WebView would otherwise report to Google like a browser. */
const WEB_VIEW_SETTINGS = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

function createRemoval(name: string): { $: { 'android:name': string; 'tools:node': 'remove' } } {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

function createExtractionRules(): string {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  const sections = ['cloud-backup', 'device-transfer'].flatMap((name) => [
    `  <${name}>`,
    ...exclusions,
    `  </${name}>`,
  ]);
  return ['<data-extraction-rules>', ...sections, '</data-extraction-rules>', ''].join('\n');
}

/** From Android 12 on, `allowBackup="false"` does not stop a transfer to a new device. */
const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${RULES_RESOURCE_NAME}.xml`), createExtractionRules());
      return modConfig;
    },
  ]);

const withPrivateManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;

    const isKept = (component: { $: { 'android:name': string } }): boolean =>
      !component.$['android:name'].startsWith(TRANSPORT_PACKAGE);
    const { service = [], receiver = [] } = application;
    application.service = [...service.filter(isKept), ...TELEMETRY_SERVICES.map(createRemoval)];
    application.receiver = [...receiver.filter(isKept), ...TELEMETRY_RECEIVERS.map(createRemoval)];

    for (const [name, value] of Object.entries(WEB_VIEW_SETTINGS)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });

/** Keeps the app's data out of backups and device transfer, and turns off the telemetry of bundled components. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withExtractionRulesFile, withPrivateManifest]);

export default withAndroidPrivacy;
