const shipsUntranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@noble',
  '@hookform',
  'expo',
  'lodash-es',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/nativeModules.js'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
  transformIgnorePatterns: [`node_modules/(?!${shipsUntranspiled.join('|')})`],
  // A first run transpiles React Native inside the first test.
  testTimeout: 300_000,
  // Importing the sync layer starts timers that outlive a suite.
  forceExit: true,
};
