import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import { Refusal } from '../refusal.js';

const LOCAL = ["'self'", 'blob:', 'data:'];

const CONTENT_POLICY = {
  defaultSrc: LOCAL,
  // The app's database is SQLite compiled to WebAssembly, in a worker.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

// Expo puts a hash of the contents in the name of every file that index.html leads to.
const isHashed = (file) => /[.-][0-9a-f]{32}\b/.test(path.basename(file));

function isAppPath({ method, url, headers }) {
  if (method !== 'GET' && method !== 'HEAD') return false;
  const [pathname] = url.split('?');
  if (pathname.startsWith('/join/')) return true;
  return !path.extname(pathname) && headers.accept?.includes('text/html');
}

/** Serves the app's web build, if it has been built. Any other path gets a refusal. */
export async function serveWebApp(app) {
  const root = app.context.config.webDir;
  const isBuilt = Boolean(root) && existsSync(path.join(root, 'index.html'));

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  if (isBuilt) {
    await app.register(serveFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const policy = isHashed(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', policy);
      },
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    if (isBuilt && isAppPath(request)) return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });
}
