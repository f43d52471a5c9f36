import { defineConfig } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

// Libraries look for these inside a try block and do without them. Leaving Reanimated out spares the build Babel.
const OPTIONAL_ON_PHONES = /^(react-native-reanimated|react-native-vector-icons|@expo\/vector-icons|expo-font)/;

export default defineConfig({
  logLevel: 'warn',
  define: { global: 'globalThis', __DEV__: 'false', 'process.env.EXPO_OS': '"web"' },
  resolve: {
    extensions: [...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`), ...SOURCE_EXTENSIONS, '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '@react-native/assets-registry/registry', replacement: 'react-native-web/dist/modules/AssetRegistry' },
    ],
  },
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      external: OPTIONAL_ON_PHONES,
      // React Native libraries publish JSX in .js files, and import names that only phones have.
      moduleTypes: { '.js': 'jsx' },
      shimMissingExports: true,
      onwarn: (warning, report) => warning.code === 'MODULE_LEVEL_DIRECTIVE' || report(warning),
    },
  },
});
