import { join } from 'node:path';
import { defineConfig } from 'vite';
import { catalogues } from './web-build/catalogues.mts';
import { classicScripts } from './web-build/classic-scripts.mts';
import { iconsInUse } from './web-build/icons-in-use.mts';
import { precompress } from './web-build/precompress.mts';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

// Metro bundles the phones and serves development. It keeps unused code, which a link cannot afford.
export default defineConfig({
  base: '/app/',
  logLevel: 'warn',
  plugins: [iconsInUse(), catalogues(), classicScripts(), precompress()],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'import.meta': '{}',
    'process.env.EXPO_OS': '"web"',
    'process.env': '{}',
  },
  resolve: {
    alias: {
      // Metro's loader of split bundles. Its `eval` would keep the minifier from shortening any name.
      './async-require': join(import.meta.dirname, 'web-build/nothing.mts'),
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
      // Expo's sources import some types as if they were values.
      shimMissingExports: true,
      checks: {
        shimmedExport: false,
        moduleLevelDirective: false,
        eval: false,
      },
      moduleTypes: { '.js': 'jsx' },
    },
  },
});
