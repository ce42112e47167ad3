const reactNative = require('@react-native/eslint-config/flat');

// Imports point down this list, never up.
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'contexts'],
  ['store'],
  ['pdf', 'imaging'],
  ['tiling', 'trim'],
];

const NOT_SHIPPED = {
  regex: '(^|/)(dev|test|e2e)/',
  message: 'Shipped code never imports development or test code.',
};
const DEVICE_SERVICES = {
  regex: '(^|/)device(/|$)',
  message: 'Only index.js imports the device services.',
};
const NATIVE_IO = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-print',
    'react-native-share',
  ],
  message: 'Native I/O belongs in src/services/device.',
};

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'vendor/', 'test-results/'] },
  ...reactNative,
  { rules: { 'no-void': 'off', 'no-bitwise': 'off' } },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/__tests__/**'],
    rules: forbid(NOT_SHIPPED, DEVICE_SERVICES, NATIVE_IO),
  },
  {
    files: ['index.js', 'src/services/device/**'],
    rules: forbid(NOT_SHIPPED),
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    files: layer.map(folder => `src/${folder}/**`),
    rules: forbid(NOT_SHIPPED, DEVICE_SERVICES, NATIVE_IO, {
      regex: `^(@|\\.\\.)/(${LAYERS.slice(0, index + 1)
        .flat()
        .join('|')})(/|$)`,
      message: 'Imports point one way: see docs/architecture.md.',
    }),
  })),
];
