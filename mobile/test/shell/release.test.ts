import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

const project = join(__dirname, '../..');

const generateConfig = (API_URL: string) =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: project,
    encoding: 'utf8',
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', API_URL },
  });

let config;
beforeAll(() => void (config = JSON.parse(generateConfig('https://api.example.com').stdout)));

if (Platform.OS === 'ios') {
  test('iOS forbids cleartext with no exception, and asks for no permission', () => {
    const { infoPlist } = config._internal.modResults.ios;
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('hometowntax');
  });
} else {
  test('Android forbids cleartext and backups, and adds no permission but the network', () => {
    const { manifest } = config._internal.modResults.android.manifest;
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
      'android:networkSecurityConfig': '@xml/network_security_config',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    expect(JSON.stringify(manifest.application[0].activity)).toContain('"android:scheme":"hometowntax"');
  });

  test("of the permissions in the libraries' own manifests, only the network's and notifications are kept", () => {
    const asked = Object.keys(require('../../package.json').dependencies)
      .map((name) => join(project, '../node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((path) => [
        ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
      ])
      .map(([, name]) => name);
    const kept = new Set(asked.filter((name) => !config.android.blockedPermissions.includes(name)));
    expect([...kept].sort()).toEqual(
      ['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS'].map((name) => `android.permission.${name}`),
    );
  });
}

test("the server's address reaches the app, and one that is not HTTPS stops the build", () => {
  expect(config.extra.apiUrl).toBe('https://api.example.com');
  const refused = generateConfig('http://api.example.com');
  expect(refused.status).not.toBe(0);
  expect(refused.stderr).toContain('API_URL must start with https://');
});

test("a phone's build does not take the web build's base path", () => {
  expect(config.experiments.baseUrl).toBeUndefined();
});

test('the fonts, icons included, stay under 5 MB', () => {
  const folder = join(project, 'assets/fonts');
  const icons = join(
    require.resolve('@expo/vector-icons/package.json'),
    '../build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
  );
  const fonts = [
    icons,
    ...readdirSync(folder)
      .filter((name) => name.endsWith('.ttf'))
      .map((name) => join(folder, name)),
  ];
  expect(fonts).toHaveLength(3);
  expect(fonts.reduce((bytes, font) => bytes + statSync(font).size, 0)).toBeLessThan(5_000_000);
});
