import { createRequire } from 'node:module';
import type { Plugin } from 'vite';

const NOTHING = 'export default null';
const ANIMATED = 'react-native-web/dist/vendor/react-native/Animated';
const ELEMENTS = '@react-navigation/elements/lib/module';

function withoutCountries(file: string): string {
  const currencies: unknown = createRequire(file)(file);
  return `module.exports = ${JSON.stringify(currencies, ['code', 'digits', 'currency'])}`;
}

/** What libraries import and the app never runs: how its path starts, and what stands in for it. */
const LEFT_OUT: Record<string, string | ((file: string) => string)> = {
  // Each has an `eval`, which would keep the minifier from shortening any name.
  'expo/src/async-require/index.ts': NOTHING,
  'expo-modules-core/src/uuid/index.web.ts':
    'export default { v4: () => crypto.randomUUID() }',

  // Only views and texts are animated.
  [`${ANIMATED}/AnimatedMock.js`]: NOTHING,
  [`${ANIMATED}/components/AnimatedFlatList.js`]: NOTHING,
  [`${ANIMATED}/components/AnimatedSectionList.js`]: NOTHING,

  // The app draws its own app bar and tab bar.
  'react-native-paper/lib/module/assets/back-chevron.png': NOTHING,
  [`${ELEMENTS}/assets/`]: NOTHING,
  [`${ELEMENTS}/Header/Header.js`]: NOTHING,
  [`${ELEMENTS}/Header/HeaderBackButton.js`]: NOTHING,
  '@react-navigation/bottom-tabs/lib/module/views/BottomTabBar.js':
    'export const getTabBarHeight = () => 0',
  // Optional for the tabs, and switched off in a browser.
  'react-native-screens/lib/module/index.js': NOTHING,

  // Paper only fades and mixes, which needs no other colour model.
  'color-convert/index.js':
    'module.exports = { rgb: { channels: 3, labels: "rgb" } }',

  // A browser takes XMLHttpRequest first.
  'axios/lib/adapters/fetch.js': 'export const isFetchAdapter = () => false',

  // No schema is turned into JSON Schema, and no input refers to itself.
  'zod/v4/core/json-schema-processors.js': NOTHING,
  'zod/v4/core/to-json-schema.js':
    'export const createStandardJSONSchemaMethod = () => undefined',
  'zod/v4/core/memoizer.js': 'export const memoizer = () => undefined',

  'currency-codes/data.js': withoutCountries,
};

export function leftOut(): Plugin {
  const starts = Object.keys(LEFT_OUT);
  const unseen = new Set(starts);
  return {
    name: 'left-out',
    enforce: 'pre',
    load(file) {
      const start = starts.find((path) =>
        file.includes(`/node_modules/${path}`),
      );
      if (start === undefined) return undefined;
      unseen.delete(start);
      const standIn = LEFT_OUT[start] ?? NOTHING;
      const code = typeof standIn === 'string' ? standIn : standIn(file);
      return { code, moduleType: 'js' };
    },
    buildEnd(error) {
      if (error || unseen.size === 0) return;
      this.error(`Nothing imports these any more: ${[...unseen].join(', ')}`);
    },
  };
}
