import path from 'node:path';
import { Failure } from './run.mjs';

/** The bundler puts a hash of the content in the name of every file in these folders. */
const HASHED = /^(_expo|assets)\//;

/** What a browser may be pointed at that is the server's to answer and not the app's. */
const SERVER_PAGES = [/^\/(health|openapi\.json)(\?|$)/, /^\/(media|reports)\//];

/**
 * Writes sw.js, which stores the build's own files and answers a page load of any route with the app.
 * It has no rule for any other request, so API calls always go to the network.
 */
export async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'favicon.ico', '{_expo,assets}/**/*'],
    // The default leaves out node_modules, which is in the path of every font.
    globIgnores: ['**/*.{br,gz}'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    dontCacheBustURLsMatching: HASHED,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: SERVER_PAGES,
    // A counter's tab is never closed, so a new version cannot wait for that.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['/sw-earlier-builds.js'],
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: path.join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Failure(warnings.join('\n'));
}
