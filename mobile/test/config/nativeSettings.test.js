import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { dependencies } from '../../package.json';
import withAndroidStorage from '../../plugins/withAndroidStorage';

const projectRoot = path.dirname(require.resolve('../../package.json'));

const nameOf = ({ $ }) => $['android:name'];

let ios, android, application, folder;

// Introspection runs the config plugins without an SDK, but skips those that write files.
beforeAll(async () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: projectRoot, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  ({ ios, android } = JSON.parse(output)._internal.modResults);
  application = android.manifest.manifest.application[0].$;

  folder = mkdtempSync(path.join(tmpdir(), 'native-settings-'));
  const config = withAndroidStorage({ name: 'app', slug: 'app' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot: folder } });
});

afterAll(() => rmSync(folder, { recursive: true }));

// The file that an attribute of the manifest names, as in "@xml/backup_rules".
const rulesOf = (attribute) =>
  XML.readXMLAsync({
    path: path.join(folder, 'app/src/main/res', `${application[attribute].slice(1)}.xml`),
  });

describe('Android', () => {
  // With no <include>, all else is backed up. expo-secure-store keeps its values in this file.
  const ALL_BUT_SECRETS = { exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore.xml' } }] };

  test('AsyncStorage may grow to at least 256 MB', () => {
    const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    expect(Number(size.value)).toBeGreaterThanOrEqual(256);
  });

  test('up to Android 11, the backup has the books and not the secrets', async () => {
    expect(application['android:allowBackup']).toBe('true');
    expect(await rulesOf('android:fullBackupContent')).toEqual({
      'full-backup-content': ALL_BUT_SECRETS,
    });
  });

  test('from Android 12, so have the cloud backup and a move to a new phone', async () => {
    expect(await rulesOf('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [ALL_BUT_SECRETS],
        'device-transfer': [ALL_BUT_SECRETS],
      },
    });
  });

  test('the only permission is the internet, whatever the libraries ask for', () => {
    const listed = android.manifest.manifest['uses-permission'];
    const removed = listed.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const ofLibraries = Object.keys(dependencies)
      .flatMap((name) => require.resolve.paths(name).map((modules) => path.join(modules, name)))
      .map((library) => path.join(library, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
    expect(ofLibraries).not.toEqual([]);

    const asked = [...listed.map(nameOf), ...ofLibraries].filter((name) => !removed.includes(name));
    expect([...new Set(asked)]).toEqual(['android.permission.INTERNET']);
  });

  test('the launch screen is the system’s background, not Expo’s placeholder', () => {
    const theme = android.styles.resources.style.find(({ $ }) => $.name.endsWith('SplashScreen'));
    expect(theme.item).toEqual([
      { $: { name: 'android:windowBackground' }, _: '?android:attr/colorBackground' },
    ]);
  });

  test('the back button reaches the app, which sheets and changed forms need', () => {
    expect(application['android:enableOnBackInvokedCallback']).toBe('false');
  });
});

describe('iOS', () => {
  test('the books are in the phone’s backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('no usage description, background mode or entitlement is asked for', () => {
    const keys = Object.keys(ios.infoPlist);
    expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
    expect(ios.entitlements).toEqual({});
  });

  test('the recovery copy is not open to the Files app', () => {
    expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
  });

  test('the app may ask whether calls, texts and mail can be handed off', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['tel', 'sms', 'mailto']);
  });
});
