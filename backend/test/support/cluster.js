import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { temporaryFolder } from './databases.js';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const [newest] = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];

function run(program, ...options) {
  const command = [newest ? path.join(DEBIAN, newest, 'bin', program) : program, ...options];
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) command.unshift('runuser', '-u', 'postgres', '--');
  return promisify(execFile)(command[0], command.slice(1), { cwd: '/' });
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throwaway PostgreSQL cluster on loopback. Resolves to `{ url, start, stop }`. */
export async function startCluster() {
  const folder = temporaryFolder();
  chmodSync(folder, 0o777);
  const data = path.join(folder, 'data');
  const port = await freePort();
  const settings = `-p ${port} -k ${folder} -h 127.0.0.1 -N 300`;
  const control = (...options) => run('pg_ctl', '--wait', '-D', data, ...options);
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => control('-l', path.join(folder, 'log'), '-o', settings, 'start'),
    stop: (mode = 'fast') => control('-m', mode, 'stop'),
  };
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N', data);
  await cluster.start();
  return cluster;
}
