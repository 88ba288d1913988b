const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');
const {createPageMiddleware} = require('./pageMiddleware');

/** Selects react-native-web as the renderer. No other module is redirected. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    // Without this, `module.native.js` would be preferred to `module.js`.
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    // With 'react-native', zustand resolves to its build without import.meta.
    unstable_conditionNames: ['browser', 'react-native'],
    resolveRequest,
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {
    enhanceMiddleware: metroMiddleware => {
      const servePage = createPageMiddleware({
        apiUrl: process.env.PREVIEW_API_URL,
        showDevPanel: true,
      });
      return (request, response, next) =>
        servePage(request, response, () =>
          metroMiddleware(request, response, next),
        );
    },
  },
});
