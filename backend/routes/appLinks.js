import { Refusal } from '../refusal.js';
import { OPEN } from './schemas.js';

/** Vouches for the phone app, so that iOS and Android hand it this host's invite links. */
export function appLinkRoutes(app, { config }) {
  const { id, appleTeamId, androidCertificates } = config.phoneApp;
  const files = {
    'apple-app-site-association': appleTeamId && {
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${id}`], components: [{ '/': '/join/*' }] }],
      },
    },
    'assetlinks.json': androidCertificates && [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: id,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ],
  };
  for (const [name, file] of Object.entries(files)) {
    app.get(`/.well-known/${name}`, { schema: { hide: true, security: OPEN } }, async () => {
      if (!file) throw new Refusal('not_found');
      return file;
    });
  }
}
