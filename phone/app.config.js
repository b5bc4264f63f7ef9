const { version } = require('./package.json');

const env = process.env;
const appId = env.APP_ID ?? 'org.example.fueltoll';
const serverUrl = env.PUBLIC_URL ?? 'http://127.0.0.1:3000';
const server = new URL(serverUrl);
// Android and iOS verify app links only over HTTPS.
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];

module.exports = {
  name: 'Fuel & Toll',
  slug: 'fuel-toll-cost-tracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Google's sign-in returns to the second scheme.
  scheme: ['fueltoll', appId],
  ios: { bundleIdentifier: appId, associatedDomains: linkHosts.map((host) => `applinks:${host}`) },
  android: {
    package: appId,
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/p/', '/sign-in'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', name: 'Fuel Toll Cost Tracker' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to record the route, distance and tolls of a drive that you start, and to plan from where you are.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    ['./plugins/withStorageSize', { megabytes: 200 }],
    'expo-notifications',
    'expo-secure-store',
    'expo-localization',
    'expo-sharing',
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  extra: {
    serverUrl,
    googleMaps: {
      android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
    },
    googleClientIds: { android: env.GOOGLE_ANDROID_CLIENT_ID, ios: env.GOOGLE_IOS_CLIENT_ID },
  },
};
