import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { freePort } from '../../backend/test/support/cluster.js';
import { temporaryFolder } from '../../backend/test/support/databases.js';
import { documented } from '../../backend/test/support/manual.js';
import { until } from '../../backend/test/support/processes.js';

const HOST = 'log.example.com';

function makeCertificate(folder) {
  const options = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout privkey.pem -out fullchain.pem
    -subj /CN=${HOST} -addext subjectAltName=DNS:${HOST}`;
  execFileSync('openssl', options.split(/\s+/), { cwd: folder, stdio: 'pipe' });
  return readFileSync(path.join(folder, 'fullchain.pem'));
}

/**
 * nginx with the manual's configuration, in front of `backendUrl`, until the end of test `t`. Only
 * its ports and the certificate's folder differ. Gives a function that makes the server as a phone
 * at a loopback `address` sees it.
 */
export async function startNginx(t, backendUrl) {
  const [folder, port] = [temporaryFolder(), await freePort()];
  // Its workers run as another user, and keep large bodies here.
  chmodSync(folder, 0o755);
  const ca = makeCertificate(folder);
  const site = documented('HTTPS', 'nginx')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll(`/etc/letsencrypt/live/${HOST}`, folder)
    .replace('http://127.0.0.1:3000', backendUrl);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  const whole = `daemon off; pid nginx.pid; events {} http { ${scratch.join(' ')} ${site} }`;
  writeFileSync(path.join(folder, 'nginx.conf'), whole);

  // Debian keeps it off an ordinary user's PATH.
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const options = ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'];
  const nginx = spawn('nginx', options, { env, stdio: 'inherit' });
  const ended = once(nginx, 'exit');
  t.after(() => (nginx.kill(), ended));
  await Promise.race([ended, until(() => existsSync(path.join(folder, 'nginx.pid')))]);

  return (address) => ({
    url: `https://127.0.0.1:${port}`,
    async fetch(url, { method, headers, body }) {
      const route = { ca, servername: HOST, localAddress: address };
      const [reply] = await once(request(url, { method, headers, ...route }).end(body), 'response');
      const bytes = await buffer(reply);
      const head = { status: reply.statusCode, headers: reply.headers };
      return new Response(bytes.length > 0 ? bytes : null, head);
    },
  });
}
