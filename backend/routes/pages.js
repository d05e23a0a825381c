import { existsSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '#core';
import { PAGE_POLICY, PAGES, renderPage } from '../pages/render.js';
import { OPEN } from './schemas.js';

/** The language that the link asks for, or else the first of ours that the browser lists. */
function languageOf({ query, headers }) {
  const wanted = `${query.lang},${headers['accept-language']}`.toLowerCase().split(',');
  const bare = wanted.map((tag) => tag.trim().split(/[-;]/)[0]);
  return bare.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

/** The privacy policy and the page on deleting an account, which the stores want on the web. */
export function pageRoutes(app, { config }) {
  const { operator, operatorEmail, webDir } = config;
  const hasWebApp = Boolean(webDir) && existsSync(path.join(webDir, 'index.html'));
  for (const name of PAGES) {
    app.get(`/${name}`, { schema: { hide: true, security: OPEN } }, async (request, reply) => {
      reply.type('text/html; charset=utf-8').header('content-security-policy', PAGE_POLICY);
      return renderPage(name, languageOf(request), { operator, operatorEmail, hasWebApp });
    });
  }
}
