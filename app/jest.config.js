const published = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@wuba',
  'echarts',
  'zrender',
  'lucide-react-native',
  'ofetch',
  'destr',
  'ufo',
  'immer',
  '@reduxjs',
  'react-redux',
  '@shopify/flash-list',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/native-modules.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  // These ship as ES modules or Flow.
  transformIgnorePatterns: [
    `/node_modules/(?!(${published.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
