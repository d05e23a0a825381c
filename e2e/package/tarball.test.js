import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { before, test } from 'node:test';
import { temporaryFolder } from '../../backend/test/support/databases.js';
import { VERSION } from '../../backend/version.js';
import { ROOT } from '../../scripts/shell.js';
import { onboard, openApp, sees, tap } from '../support/app.js';

const outside = temporaryFolder();
const tarball = join(outside, `baby-log-${VERSION}.tgz`);
const command = join(outside, 'bin', 'baby-log');
const installed = join(outside, 'lib', 'node_modules', 'baby-log');

const run = (file, args, cwd = outside) => execFileSync(file, args, { cwd, encoding: 'utf8' });

before(() => {
  run('npm', ['pack', '--loglevel=warn', '--pack-destination', outside], ROOT);
  run('npm', ['install', '--global', '--prefix', outside, tarball]);
});

test('the tarball is small, and holds only what runs', () => {
  const runs = /^package\/([^/]+$|mobile\/dist\/|(backend|core)\/(?!test\/))/;
  const files = run('tar', ['-tzf', tarball]).trim().split('\n');
  assert.deepEqual(
    files.filter((file) => !runs.test(file)),
    [],
  );
  assert.ok(statSync(tarball).size < 12_000_000);
});

test('the command answers --help and --version', () => {
  assert.match(run(command, ['--help']), /Usage:/);
  assert.equal(run(command, ['--version']).trim(), VERSION);
});

test('the command serves the app with its growth curves, and keeps its data at home', async (t) => {
  const listInstalled = () => readdirSync(installed, { recursive: true }).sort();
  const asInstalled = listInstalled();
  const env = { PATH: process.env.PATH, HOME: outside, PORT: '0' };
  const server = spawn(command, { cwd: outside, env, stdio: ['ignore', 'pipe', 'inherit'] });
  t.after(() => server.kill());
  const { value: greeting } = await createInterface(server.stdout)[Symbol.asyncIterator]().next();
  const [url] = greeting.match(/http:\S+/);

  const page = await openApp(t, { url }, { time: '2027-01-06T12:00+09:00', locale: 'en-GB' });
  await onboard(page, { born: '2026-10-08', sex: 'female' });
  await tap(page, 'tab-growth');
  await tap(page, 'add-measurement');
  await page.getByTestId('weight').fill('5.8');
  await tap(page, 'save-measurement');
  await sees(page.getByTestId('percentile-weight'), '49');

  server.kill();
  await once(server, 'exit');
  assert.ok(existsSync(join(outside, '.baby-log', 'baby-log.sqlite')));
  assert.deepEqual(listInstalled(), asInstalled);
});
