/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import documentTypes from '@/services/device/documentTypes.json';

const PREBUILD_TIMEOUT_MS = 300_000;
const LANGUAGES = ['en', 'de', 'es', 'tr'];
const REASON_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const projectDirectory = mkdtempSync(join(tmpdir(), 'plainleaf-prebuild-'));
const readText = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readPlist = (path) => plist.parse(readText(path));
const readAndroidXml = (path) => XML.parseXMLAsync(readText(`android/app/src/main/${path}`));
const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins', 'src/services/device']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  let manifest;
  let application;

  beforeAll(async () => {
    ({ manifest } = await readAndroidXml('AndroidManifest.xml'));
    [application] = manifest.application;
  });

  function findFilter(action, predicate = (_filter) => true) {
    return application.activity[0]['intent-filter'].find(
      (filter) => getName(filter.action[0]) === `android.intent.action.${action}` && predicate(filter),
    );
  }

  const findFileViewFilter = () => findFilter('VIEW', (filter) => filter.data[0].$['android:mimeType']);
  const listMimeTypes = (filter) => filter.data.map((data) => data.$['android:mimeType']);

  test('asks only for the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter((permission) => !isRemoved(permission));

    expect(permissions.map((permission) => getName(permission).split('.').at(-1)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('uses or removes every permission that a library declares', () => {
    const pattern = 'android\\.permission\\.[A-Z_]*';
    const command = `grep -oh '${pattern}' node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml`;
    const libraryPermissions = execFileSync('bash', ['-c', command], { encoding: 'utf8' }).trim().split('\n');

    expect(manifest['uses-permission'].map(getName)).toEqual(expect.arrayContaining(libraryPermissions));
  });

  test('asks for storage access only up to Android 10', () => {
    const permission = manifest['uses-permission'].find((entry) => getName(entry).includes('WRITE_EXTERNAL'));

    expect(permission.$['android:maxSdkVersion']).toBe('29');
  });

  test('turns backups off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', async (section) => {
    const resource = application.$['android:dataExtractionRules'].slice(1);
    const rules = (await readAndroidXml(`res/${resource}.xml`))['data-extraction-rules'];

    expect(rules[section][0].exclude.map((rule) => rule.$)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
    );
  });

  test('removes the components that upload the metrics of ML Kit', () => {
    const removedComponents = [...application.service, ...application.receiver].filter(isRemoved);

    expect(removedComponents.map((component) => getName(component).split('.').at(-1))).toEqual([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test.each([
    ['android.webkit.WebView.MetricsOptOut', 'true'],
    ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
    ['expo.modules.updates.ENABLED', 'false'],
  ])('sets %s to %s', (name, value) => {
    expect(application['meta-data'].find((entry) => getName(entry) === name).$['android:value']).toBe(value);
  });

  test('allows plain http', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('receives every supported type, shared alone, shared in a set or opened', () => {
    const expected = expect.arrayContaining(documentTypes.flatMap((type) => type.mimeTypes));
    const filters = [findFilter('SEND'), findFilter('SEND_MULTIPLE'), findFileViewFilter()];

    expect(filters.map(listMimeTypes)).toEqual([expected, expected, expected]);
  });

  test('receives shared links', () => {
    expect(listMimeTypes(findFilter('SEND'))).toContain('text/plain');
  });

  test('opens only content URIs, and none from a web page', () => {
    const { data, category } = findFileViewFilter();

    expect(new Set(data.map((entry) => entry.$['android:scheme']))).toEqual(new Set(['content']));
    expect(category.map(getName)).toEqual(['android.intent.category.DEFAULT']);
  });

  test('drops the intent of a restored activity before any module reads it', () => {
    expect(readText('android/app/src/main/java/app/plainleaf/MainActivity.kt')).toMatch(
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[^]*super\.onCreate/,
    );
  });

  test.each(['onCreate', 'onNewIntent'])(
    '%s normalizes the share type before any module reads it',
    (name) => {
      expect(readText('android/app/src/main/java/app/plainleaf/MainActivity.kt')).toMatch(
        new RegExp(`override fun ${name}\\([^}]*normalizeShareType\\(intent\\)[^}]*super\\.${name}\\(`),
      );
    },
  );

  test('targets the ABIs and the API level that the engine is built for', () => {
    const properties = readText('android/gradle.properties');
    const buildScript = readFileSync('scripts/native/build-engine.sh', 'utf8');
    const abis = [...buildScript.matchAll(/([\w-]+):\w+-linux-android/g)].map((match) => match[1]);

    expect(properties).toContain(`reactNativeArchitectures=${abis.join(',')}\n`);
    expect(properties).toContain(`android.minSdkVersion=${buildScript.match(/--platform (\d+)/)[1]}`);
  });

  test('has an adaptive icon with a monochrome layer', async () => {
    const icon = (await readAndroidXml('res/mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon'];

    expect(Object.keys(icon)).toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']));
  });

  test.each([
    ['values', '#F5F4F0'],
    ['values-night', '#0F0F17'],
  ])('has a splash colour in %s', (directory, color) => {
    expect(readText(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });
});

describe('the iOS project', () => {
  const readInfo = () => readPlist('ios/Plainleaf/Info.plist');
  const readExtensionInfo = () => readPlist('ios/expo-sharing-extension/Info.plist');
  const readProject = () => readText('ios/Plainleaf.xcodeproj/project.pbxproj');
  const readReasons = (language) => readText(`ios/Plainleaf/Supporting/${language}.lproj/InfoPlist.strings`);

  test('shows the name Plainleaf on the home screen and in the share sheet', () => {
    expect(readInfo().CFBundleDisplayName).toBe('Plainleaf');
    expect(readExtensionInfo().CFBundleDisplayName).toBe('Plainleaf');
  });

  test('follows the dark mode of the system', () => {
    expect(readInfo().UIUserInterfaceStyle).toBe('Automatic');
  });

  test('has a dark splash colour', () => {
    const { colors } = JSON.parse(
      readText('ios/Plainleaf/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );

    expect(colors.map((color) => color.appearances?.[0].value)).toEqual([undefined, 'dark']);
  });

  test('runs on phones and tablets', () => {
    expect(new Set(readProject().match(/TARGETED_DEVICE_FAMILY = .*/g))).toEqual(
      new Set(['TARGETED_DEVICE_FAMILY = "1,2";']),
    );
  });

  test('asks for the camera and photos, and for the local network in debug builds only', () => {
    const keys = Object.keys(readInfo()).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([...REASON_KEYS, 'NSLocalNetworkUsageDescription'].sort());
    expect(readProject()).toContain('Strip Local Network Keys for Release');
  });

  test.each(REASON_KEYS)('has a different %s in each language', (key) => {
    const reasons = LANGUAGES.map((language) => readReasons(language).match(`${key}"? = "(.+)";`)[1]);

    expect(new Set(reasons).size).toBe(LANGUAGES.length);
  });

  test('allows plain http', () => {
    expect(readInfo().NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('keeps its documents out of the Files app', () => {
    expect(readInfo().UIFileSharingEnabled).toBeUndefined();
    expect(readInfo().LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('has no entitlement but the group that it shares with its extension', () => {
    expect(readPlist('ios/Plainleaf/Plainleaf.entitlements')).toEqual({
      'com.apple.security.application-groups': ['group.app.plainleaf'],
    });
  });

  test('opens every supported type', () => {
    const identifiers = readInfo().CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);

    expect(identifiers).toEqual(documentTypes.map((type) => type.typeIdentifier));
  });

  test('receives shared links, files and images', () => {
    expect(readExtensionInfo().NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      NSExtensionActivationSupportsFileWithMaxCount: 200,
      NSExtensionActivationSupportsImageWithMaxCount: 200,
    });
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Plainleaf/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each(['FileTimestamp', 'DiskSpace', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for %s',
    (name) => {
      expect(readPlist('ios/Plainleaf/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );

  test('bundles a privacy manifest with the share extension', () => {
    const path = 'expo-sharing-extension/PrivacyInfo.xcprivacy';

    expect(existsSync(join(projectDirectory, 'ios', path))).toBe(true);
    expect(readProject()).toContain(path);
  });
});
