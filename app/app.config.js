require('tsx/cjs');
const path = require('node:path');
const { APP_SCHEME } = require('../contract/src/links.ts');
const { version } = require('./package.json');
const { colors, gradients } = require('./src/theme/tokens.ts');

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  const getImagePath = fileName =>
    `./${path.relative(projectRoot, path.join(__dirname, 'src/assets/images', fileName))}`;

  return {
    name: 'Upwell',
    slug: 'upwell',
    description: 'Ask your team. The best answers rise.',
    version,
    scheme: APP_SCHEME,
    platforms: ['ios', 'android', 'web'],
    // In landscape, a phone's keyboard leaves no room between the pinned header and footer.
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    primaryColor: colors.primary,
    icon: getImagePath('icon.png'),
    ios: {
      bundleIdentifier: APP_SCHEME,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_SCHEME,
      // Drafts and the cache identify a member's anonymous content, so they stay on the device.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon-foreground.png'),
        monochromeImage: getImagePath('adaptive-icon-foreground.png'),
        backgroundImage: getImagePath('adaptive-icon-background.png'),
        backgroundColor: gradients.brand[0],
      },
    },
    web: { output: 'single', favicon: getImagePath('favicon.png'), themeColor: colors.surface },
    plugins: [
      '@react-native-community/datetimepicker',
      'expo-font',
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: getImagePath('splash.png'), imageWidth: 96, backgroundColor: colors.surface },
      ],
      'expo-web-browser',
    ],
    experiments: { baseUrl: '/app' },
  };
};
