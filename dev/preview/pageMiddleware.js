const fs = require('node:fs');
const path = require('node:path');

const PREVIEW_BUNDLE_PATH = '/dev/index.preview.bundle?platform=web';

/**
 * Answers every browser navigation with index.html, so that deep links open the app.
 *
 * @param {import('./settings').PreviewSettings} settings
 * @returns {import('connect').NextHandleFunction}
 */
function createPageMiddleware(settings) {
  const html = fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('PREVIEW_SETTINGS', JSON.stringify(settings))
    .replace('PREVIEW_BUNDLE_PATH', PREVIEW_BUNDLE_PATH);

  return (request, response, next) => {
    // NetInfo tests reachability with a request for / that accepts any type.
    if (request.url !== '/' && !request.headers.accept?.includes('text/html')) {
      next();
      return;
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(html);
  };
}

module.exports = {createPageMiddleware, PREVIEW_BUNDLE_PATH};
