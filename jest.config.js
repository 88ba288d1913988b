// Packages that are published as ES modules, Flow or TypeScript, by name prefix.
const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@rnmapbox',
  '@invertase',
  '@hookform',
  'nanoid',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  // Reading a global is slow inside Jest's sandbox, and these are read the most.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/setup/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/hooks.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${transformedPackages.join('|')})`,
  ],
  // With an empty cache, the first render in a file also compiles React Native.
  testTimeout: 30_000,
  // Without a limit a worker's heap passes 1 GB. Freeing that at exit takes longer than the
  // 500 ms after which Jest warns that the worker "failed to exit gracefully".
  workerIdleMemoryLimit: '400MB',
};
