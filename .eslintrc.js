module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/server/',
    '/src/types/api/',
    '/coverage/',
    '/vendor/',
    '/test-results/',
  ],
  rules: {
    'react-native/no-inline-styles': 'off',
    // `void promise;` marks a promise that is deliberately not awaited.
    'no-void': ['warn', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['test/**'],
      env: {jest: true},
      // Playwright requires a fixture's first parameter to be an object pattern.
      rules: {'no-empty-pattern': 'off'},
    },
  ],
};
