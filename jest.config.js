// Packages published as ES modules or with JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@svg-maps',
  'lucide-react-native',
  'mobx',
  'color',
  'ky/',
  'p-limit',
  'yocto-queue',
  'uuid',
  'cpf-cnpj-validator',
  'escape-goat',
  'fractional-indexing',
  'rettime',
  'until-async',
  '@open-draft',
];

export default {
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    setupFiles: ['<rootDir>/test/support/app/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
