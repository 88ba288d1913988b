const os = require('node:os');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // `npm run dev` runs two Metro servers beside the API and the worker.
  maxWorkers: Math.ceil(os.availableParallelism() / 2),
  resolver: {
    // Metro would otherwise crawl and watch the virtual environment and test output.
    blockList: /[/\\](\.venv|\.mypy_cache|test-results)[/\\]/,
  },
  transformer: {
    // The default is an absolute path, which gives each checkout its own cache keys.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
