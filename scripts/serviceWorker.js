import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes sw.js, with which the web build in `folder` opens with no network. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.wav', '**/*.br'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // A file with a hash in its name comes from the browser's cache instead of loading twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|privacy|delete-account)/, /^[^?]*\.json$/],
    // A new version takes over the files at once. The open page runs on until it is reloaded.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // The sounds outweigh the app, so each is kept when it is first played.
    runtimeCaching: [
      {
        urlPattern: /\.wav$/,
        handler: 'CacheFirst',
        options: {
          cacheName: 'sounds',
          rangeRequests: true,
          // A player asks for a range, and only a whole file can be kept.
          plugins: [{ requestWillFetch: async ({ request }) => new Request(request.url) }],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
