const SHIPPED_AS_MODULES =
  '.*react-native|.*expo|@react-navigation|standard-navigation|temporal-|uuid|@hookform|country-to-currency';

function project(platform) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.spec.{ts,tsx}'],
    // These run under Vitest, against the real backend.
    testPathIgnorePatterns: ['<rootDir>/src/offline/'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/testing/native-modules.ts',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // As Metro does: the prebuilt copy loses its worklets.
      '^react-native-draggable-flatlist$':
        'react-native-draggable-flatlist/src/index.tsx',
    },
    transformIgnorePatterns: [
      // Packages that Babel loads match the names below, and must not be run through Babel themselves.
      'node_modules/(@babel/|babel-|@react-native/(babel-|codegen)|react-native-worklets/plugin)',
      `node_modules/(?!\\.pnpm|${SHIPPED_AS_MODULES})`,
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  testTimeout: 120_000,
};
