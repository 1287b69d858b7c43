/// <reference types="node" />
import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin } from 'expo/config-plugins';

const BRAND_COLOR = '#0B5D4B';

const FACE_ID_PERMISSION = 'Use o Face ID para desbloquear o aplicativo.';

const FONTS = Object.entries({
  400: '400Regular',
  600: '600SemiBold',
  700: '700Bold',
}).map(([weight, name]) => ({
  weight: Number(weight),
  path: require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`),
}));

// The names are those of `WIDGET_TITLES` in domain/widgets.
const WIDGETS = [
  {
    name: 'Deadlines',
    label: 'Prazos',
    description: 'Os próximos encerramentos e vencimentos.',
  },
  {
    name: 'Opportunities',
    label: 'Oportunidades',
    description: 'As licitações novas dos seus alertas.',
  },
];

export interface AppIdentity {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  scheme: string;
}

export function createExpoConfig({
  name,
  applicationId,
  scheme,
}: AppIdentity): ExpoConfig {
  const markImage = require.resolve('./assets/mark.png');
  return {
    name,
    scheme,
    slug: 'public-tender-finder',
    version: '1.0.0',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: require.resolve('./assets/icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      infoPlist: { CFBundleDevelopmentRegion: 'pt-BR' },
    },
    android: {
      package: applicationId,
      // Without it the app gets no pushes. See docs/operations.md.
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // Lets a local reminder fire on time.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // A restored backup would lack the keystore key that decrypts the storage.
      allowBackup: false,
      // expo-screen-capture asks for it to detect screenshots, which the app never does.
      blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
      adaptiveIcon: {
        foregroundImage: markImage,
        backgroundColor: BRAND_COLOR,
      },
    },
    web: {
      lang: 'pt-BR',
      themeColor: BRAND_COLOR,
      favicon: require.resolve('./assets/favicon.png'),
    },
    plugins: [
      [
        'expo-font',
        {
          ios: { fonts: FONTS.map(({ path }) => path) },
          android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: FONTS }] },
        },
      ],
      'expo-iap',
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Use a câmera para fotografar documentos e guardá-los no cofre.',
          photosPermission:
            'Escolha fotos de documentos para guardar no cofre.',
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
      [
        'expo-notifications',
        {
          icon: require.resolve('./assets/notification-icon.png'),
          color: BRAND_COLOR,
          defaultChannel: 'alerts',
        },
      ],
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
      [
        'expo-splash-screen',
        { image: markImage, imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      'expo-background-task',
      [
        'expo-widgets',
        {
          bundleIdentifier: `${applicationId}.widgets`,
          groupIdentifier: `group.${applicationId}`,
          widgets: WIDGETS.map(({ label, ...widget }) => ({
            ...widget,
            displayName: label,
            supportedFamilies: ['systemMedium'],
          })),
        },
      ],
      [
        'react-native-android-widget',
        {
          widgets: WIDGETS.map((widget) => ({
            ...widget,
            minWidth: '250dp',
            minHeight: '140dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60 * 1000,
          })),
        },
      ],
    ],
  };
}

// The dev project's expo-dev-client is hoisted beside our modules. Marking its
// plugin as applied keeps its URL scheme and network keys out of a release.
const withoutDevClient = createRunOncePlugin<void>(
  (config) => config,
  'expo-dev-client',
);

export default withoutDevClient(
  createExpoConfig({
    name: 'Edital à Vista',
    applicationId: process.env.APPLICATION_ID ?? 'br.com.editalavista',
    scheme: 'editalavista',
  }),
);
