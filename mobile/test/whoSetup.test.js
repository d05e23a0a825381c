import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/shell.js';
import { WHO_FOLDER } from '../../scripts/who/tables.js';
import { needsFolder } from './support/who.js';

const SET_UP = ['scripts/make-who-tables.js'];

/** Arguments that load Metro's config, and ask it what Metro asks before it makes a bundle. */
const bundle = (options) => [
  '--eval',
  `require('./mobile/metro.config.cjs').transformer.getTransformOptions([], ${JSON.stringify(options)})`,
];

/**
 * A copy of the set-up with no WHO folder. In GitHub's place it has a loopback server, which answers
 * with `serve(name)`, or with 404 if that gives nothing.
 */
async function newCheckout(t, serve = () => {}) {
  const root = await mkdtemp(join(tmpdir(), 'baby-log-who-'));
  for (const path of ['scripts', 'package.json', 'mobile/package.json', 'mobile/metro.config.cjs'])
    await cp(join(ROOT, path), join(root, path), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(root, 'node_modules'));

  const asked = [];
  const server = createServer(async ({ url }, response) => {
    asked.push(url);
    const body = await serve(url.slice(1));
    response.writeHead(body ? 200 : 404).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => Promise.all([server.close(), rm(root, { recursive: true })]));

  const env = {
    PATH: process.env.PATH,
    SERVER_URL: 'https://log.example.org',
    WHO_TABLES_DIR: join(root, 'none'),
    WHO_TABLES_URL: `http://127.0.0.1:${server.address().port}`,
  };
  return {
    root,
    asked,
    tables: async () => JSON.parse(await readFile(join(root, 'mobile/assets/who/tables.json'))),
    run: (args, more) =>
      new Promise((resolve) => {
        const options = { cwd: root, env: { ...env, ...more } };
        execFile(process.execPath, args, options, (error, _, said) =>
          resolve({ failed: Boolean(error), said }),
        );
      }),
  };
}

const QUIET = { failed: false, said: '' };

test('set-up makes the tables from the folder, and downloads nothing', needsFolder, async (t) => {
  const { run, tables, asked } = await newCheckout(t);
  assert.deepEqual(await run(SET_UP, { WHO_TABLES_DIR: WHO_FOLDER }), QUIET);
  const days = Object.values(await tables()).flatMap(({ male, female }) => [
    male.length,
    female.length,
  ]);
  assert.deepEqual(days, Array(6).fill(1857));
  assert.deepEqual(asked, []);
});

test('with no folder, a phone release downloads the tables, once', needsFolder, async (t) => {
  const { run, tables, asked } = await newCheckout(t, (name) => readFile(join(WHO_FOLDER, name)));
  assert.deepEqual(await run(bundle({ platform: 'ios', dev: false })), QUIET);
  assert.deepEqual(await run(SET_UP, { RELEASE: '1' }), QUIET);
  assert.equal((await tables()).weight.female.length, 1857);
  assert.equal(asked.length, 3);
});

test('a download with the wrong hash is refused', async (t) => {
  const { run, tables } = await newCheckout(t, () => 'sex\tage\tl\tm\ts\n1\t0\t1\t50\t0.04\n');
  assert.match((await run(SET_UP)).said, /anthro\.txt has the wrong SHA-256/);
  assert.equal(await tables(), null);
});

test(
  'an altered file in the folder is refused, and a later run tries again',
  needsFolder,
  async (t) => {
    const { run, tables, root } = await newCheckout(t);
    for (const name of ['lenanthro.txt', 'weianthro.txt'])
      await cp(join(WHO_FOLDER, name), join(root, name));
    await writeFile(join(root, 'hcanthro.txt'), 'approximate');
    assert.match((await run(SET_UP, { WHO_TABLES_DIR: root })).said, /hcanthro\.txt has the wrong/);
    assert.equal(await tables(), null);

    assert.deepEqual(await run(SET_UP, { WHO_TABLES_DIR: WHO_FOLDER }), QUIET);
    assert.notEqual(await tables(), null);
  },
);

test('with no tables, set-up says so in one line and goes on, unless it is for a release', async (t) => {
  const { run } = await newCheckout(t);
  const { failed, said } = await run(SET_UP);
  assert.match(said, /^No WHO growth tables .*HTTP 404.*WHO_TABLES_DIR.*\n$/);
  assert.equal(failed, false);
  assert.deepEqual(await run(SET_UP, { RELEASE: '1' }), { failed: true, said });
});

test('with no tables, npm cannot pack a tarball', async (t) => {
  const { run } = await newCheckout(t);
  const { failed, said } = await run(['scripts/prepare.js'], { npm_command: 'pack' });
  assert.match(said, /^No WHO growth tables [^\n]*\n$/);
  assert.equal(failed, true);
});

test('with no tables, Metro refuses only a release for phones', async (t) => {
  const { run } = await newCheckout(t);
  assert.equal((await run(bundle({ platform: 'web', dev: false }))).failed, false);
  assert.equal((await run(bundle({ platform: 'android', dev: true }))).failed, false);
  const { failed, said } = await run(bundle({ platform: 'android', dev: false }));
  assert.match(said, /Error: A release for phones needs the WHO growth tables/);
  assert.equal(failed, true);
});
