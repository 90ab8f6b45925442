import { join } from 'node:path';
import { defineConfig } from 'vite';
import { catalogues } from './web-build/catalogues.mts';
import { classicScripts } from './web-build/classic-scripts.mts';
import { iconsInUse } from './web-build/icons-in-use.mts';
import { leftOut } from './web-build/left-out.mts';
import { precompress } from './web-build/precompress.mts';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

// Metro bundles the phones and serves development. It keeps unused code, which a link cannot afford.
export default defineConfig({
  base: '/app/',
  logLevel: 'warn',
  plugins: [
    leftOut(),
    iconsInUse(),
    catalogues(),
    classicScripts(),
    precompress(),
  ],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'import.meta': '{}',
    'process.env.EXPO_OS': '"web"',
    'process.env': '{}',
  },
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      // Paper's icons, which would bring the font.
      '@expo/vector-icons/MaterialCommunityIcons': join(
        import.meta.dirname,
        'src/drawing/glyph.web.tsx',
      ),
    },
    extensions: [...EXTENSIONS.map((end) => `.web${end}`), ...EXTENSIONS],
    dedupe: ['react-native-web'],
  },
  build: {
    target: ['chrome100', 'safari15.4', 'firefox100'],
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    modulePreload: false,
    rolldownOptions: {
      input: { launch: 'index.ts' },
      // Expo's sources import some types as if they were values, and what is left out exports nothing.
      shimMissingExports: true,
      // So that the schemas which only the server parses with are neither sent nor built.
      treeshake: {
        manualPureFunctions: [
          'z',
          'idField',
          'dayField',
          'instantField',
          'textField',
          'flaw',
          'msg',
        ],
      },
      checks: {
        shimmedExport: false,
        moduleLevelDirective: false,
      },
      moduleTypes: { '.js': 'jsx' },
    },
  },
});
