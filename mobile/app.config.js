const { colors } = require('tsx/cjs/api').require('../theme/tokens.ts', __filename);
const { version } = require('./package.json');

const { API_URL, APP_ID = 'com.example.hometowntax', GOOGLE_SERVICES_FILE, WEB_BASE_URL } = process.env;
if (API_URL && !API_URL.startsWith('https://')) throw new Error('API_URL must start with https://');

const image = (name) => `./assets/images/${name}.png`;

// The template and some libraries ask for these by default; the app uses none of them.
const unusedPermissions = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'VIBRATE',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'ACCESS_WIFI_STATE',
  'READ_APP_BADGE',
].map((name) => `android.permission.${name}`);

// expo-notifications brings ShortcutBadger, which asks each maker's launcher to draw a count on the icon.
const launcherPermissions = Object.entries({
  'com.anddoes.launcher': ['UPDATE_COUNT'],
  'com.htc.launcher': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
  'com.huawei.android.launcher': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.majeur.launcher': ['UPDATE_BADGE'],
  'com.oppo.launcher': ['READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.sec.android.provider.badge': ['READ', 'WRITE'],
  'com.sonyericsson.home': ['BROADCAST_BADGE'],
  'com.sonymobile.home': ['PROVIDER_INSERT_BADGE'],
  'com.vivo.notification': ['BADGE_ICON'],
  'me.everything.badger': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
}).flatMap(([owner, names]) => names.map((name) => `${owner}.permission.${name}`));

module.exports = {
  name: 'ふるさと納税',
  slug: 'hometown-tax',
  version,
  scheme: 'hometowntax',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: image('icon'),
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: image('icon-foreground'), backgroundColor: colors.highlight },
    blockedPermissions: [...unusedPermissions, ...launcherPermissions],
    googleServicesFile: GOOGLE_SERVICES_FILE,
  },
  web: { output: 'single', lang: 'ja', favicon: image('favicon') },
  plugins: [
    './config/withNetworkSecurity',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: image('splash'), imageWidth: 200, backgroundColor: colors.page }],
    ['expo-notifications', { icon: image('notification'), color: colors.accent }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
  ],
  // For the web export alone: iOS would copy the fonts to a folder `app`, which is its executable's name.
  experiments: { baseUrl: WEB_BASE_URL },
  extra: { apiUrl: API_URL },
};
