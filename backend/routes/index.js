import { requireBearer } from '../plugins/bearer.js';
import { publishOpenApi } from '../plugins/openApi.js';
import { accountRoutes } from './account.js';
import { appLinkRoutes } from './appLinks.js';
import { authRoutes } from './auth.js';
import { healthRoutes } from './health.js';
import { householdRoutes } from './households.js';
import { inviteRoutes } from './invites.js';
import { pageRoutes } from './pages.js';
import { syncRoutes } from './sync.js';
import { widgetRoutes } from './widgets.js';

const ROUTES = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  householdRoutes,
  inviteRoutes,
  syncRoutes,
  widgetRoutes,
  appLinkRoutes,
  pageRoutes,
];

// All that JSON needs. Every poll carries them, so a page's longer set stays with the web app.
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

export async function api(app) {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(HEADERS);
    done();
  });
  // Reply schemas are for OpenAPI: checking each reply against one would cost more than making it.
  app.setSerializerCompiler(() => JSON.stringify);
  requireBearer(app);
  await publishOpenApi(app);
  for (const addRoutes of ROUTES) addRoutes(app, app.context);
}
