// Writes dist/sw.js, which keeps the web build on the device. It has no route for the API.
import { generateSW } from 'workbox-build';

const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // Whoever installs the app has the browser fetch the icons once, and the app keeps its own catalogue.
  globIgnores: [
    '**/*.{br,gz,map}',
    'icons/{512,maskable,apple}.png',
    'catalogues/**',
  ],
  // Workbox would skip a large file, and leave a blank page offline.
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  // Named by their content, so the copies that the page has just fetched will do.
  dontCacheBustURLsMatching: /^assets\//,
  navigateFallback: 'index.html',
  importScripts: ['notification-click.js'],
  // The new release takes over only once all of its files are stored.
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/sw.js',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
