// Compiles the iOS widget's logic with the open-source Swift, and runs it against the real backend.
import assert from 'node:assert/strict';
import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { basename, join } from 'node:path';
import { before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { MINUTE_MS, tapRule, toInstant } from '@baby-log/core';
import { temporaryFolder } from '../../../backend/test/support/databases.js';
import { MOBILE } from '../../../scripts/shell.js';
import { addChild, showChild } from '../../src/db/children.js';
import { readWidgetFacts, storeTaps } from '../../src/db/widget.js';
import { makeSnapshot } from '../../src/domain/widget.js';
import { createFormat } from '../../src/i18n/format.js';
import i18n from '../../src/i18n/index.js';
import { openWorld, settle } from '../support/family.js';
import { SWIFT_SOURCES } from '../support/swift.js';
import { SWIFT_TAP } from '../support/swiftTap.js';

const skip = spawnSync('swiftc', ['--version']).error && 'there is no swiftc on PATH';
const NOW = Date.parse('2027-01-06T15:05Z');
const minutes = (count) => NOW + count * MINUTE_MS;
const program = join(temporaryFolder(), 'widget');

function compile() {
  const folder = join(MOBILE, 'targets/widget');
  const files = Object.keys(SWIFT_SOURCES).map((name) => join(folder, name));
  const logic = files.filter(
    (file) => !/^import (?!Foundation)/m.test(SWIFT_SOURCES[basename(file)]),
  );
  // The language version is that of the generated Xcode project.
  const swiftc = (...args) =>
    execFileSync('swiftc', ['-swift-version', '5', '-warnings-as-errors', ...args]);
  // The rest need Apple's frameworks, so only their syntax can be checked.
  swiftc('-parse', ...files);
  swiftc('-o', program, ...logic, join(import.meta.dirname, 'main.swift'));
}

/** A widget with a folder and a keychain of its own. */
function newWidget() {
  const folder = temporaryFolder();
  const taps = join(folder, 'taps');
  mkdirSync(taps);
  const widget = {
    token: '',
    write: (name, text) => writeFileSync(join(folder, name), text),
    queue: () =>
      readdirSync(taps).map((name) => ({ name, text: readFileSync(join(taps, name), 'utf8') })),
    async run(...args) {
      const env = { ...process.env, TZ: 'UTC', LANG: 'en_GB.UTF-8' };
      const { stdout } = await promisify(execFile)(program, [folder, widget.token, ...args], {
        env,
      });
      widget.printed = stdout;
      return JSON.parse(stdout.trim().split('\n').at(-1));
    },
    refresh: (at) => widget.run(String(at)),
    tap: (type, at) => widget.run(String(at), type),
  };
  return widget;
}

/** Two parents in step, and Dad's widget as his app has left it. */
async function openFamily(t) {
  const world = await openWorld(t, { now: () => NOW });
  const { mum, dad } = await world.couple();
  const widget = newWidget();
  const keychain = { set: (_, token) => (widget.token = token), remove: () => (widget.token = '') };

  async function leaveApp(language = 'en', serverUrl = world.server.url) {
    const wording = { t: i18n.getFixedT(language), language, uses24HourClock: true };
    const facts = await dad.db.read((sql) => readWidgetFacts(sql, NOW));
    const snapshot = makeSnapshot(facts, {
      ...wording,
      format: createFormat(wording),
      serverUrl,
    });
    widget.write('snapshot.json', JSON.stringify(snapshot));
    await dad.keepWidgetToken(keychain);
  }
  await leaveApp();

  const importTaps = () =>
    dad.db.write((sql) =>
      storeTaps(
        sql,
        widget.queue().map(({ text }) => tapRule.parse(JSON.parse(text))),
      ),
    );
  const mumHas = () => mum.sync.syncNow().then(() => mum.rows());
  return { ...world, mum, dad, widget, leaveApp, importTaps, mumHas };
}

describe('the iOS widget', { skip }, () => {
  before(compile);

  test("a tap is on the server at once, and the app's later import makes no second entry", async (t) => {
    const { mum, dad, widget, importTaps, mumHas } = await openFamily(t);
    assert.equal((await widget.tap('feed', NOW)).feed, NOW);
    await widget.tap('feed', NOW + 200);
    const [entry, another] = await mumHas();
    assert.deepEqual(
      [entry.started_at, entry.recorded_by],
      [toInstant(NOW), (await dad.log()).userId],
    );
    assert.equal(another, undefined);

    await mum.edit(entry.id, { amount_ml: 120 });
    await mum.sync.syncNow();
    await importTaps();
    await settle(dad, mum);
    assert.deepEqual(
      (await dad.rows()).map((row) => row.amount_ml),
      [120],
    );
  });

  test("a refresh shows the partner's feed and when it heard, in the app's language", async (t) => {
    const { mum, widget, leaveApp } = await openFamily(t);
    await mum.add({ started_at: toInstant(minutes(-10)) });
    await mum.sync.syncNow();
    assert.deepEqual(await widget.refresh(NOW), {
      hasLog: true,
      feed: minutes(-10),
      synced: 'Synced 6 Jan, 15:05',
      nextRefresh: minutes(20),
    });
    await leaveApp('ko');
    assert.equal((await widget.refresh(NOW)).synced, '1월 6일 15:05 동기화');
  });

  test('a tap that the partner has deleted leaves the widget, though it is still queued', async (t) => {
    const { mum, widget, mumHas } = await openFamily(t);
    await widget.tap('diaper', NOW);
    await mum.edit((await mumHas())[0].id, { deleted: true });
    await mum.sync.syncNow();
    assert.equal((await widget.refresh(minutes(20))).diaper, undefined);
    assert.equal(widget.queue().length, 1);
    assert.equal((await mumHas())[0].deleted, true);
  });

  for (const fault of ['fail', 'dropReply', 'portal']) {
    test(`after a request that meets "${fault}", the tap shows, waits, and goes with an early refresh`, async (t) => {
      const { server, widget, mumHas } = await openFamily(t);
      await widget.refresh(NOW);
      server.faults[fault]({ path: '/widget' });
      assert.deepEqual(await widget.tap('feed', minutes(10)), {
        hasLog: true,
        feed: minutes(10),
        synced: 'Synced 6 Jan, 15:05',
        nextRefresh: minutes(15),
      });

      server.faults.clear();
      assert.equal((await widget.refresh(minutes(15))).synced, 'Synced 6 Jan, 15:20');
      assert.equal((await mumHas()).length, 1);
    });
  }

  test('a tap shows while its request is still unanswered', async (t) => {
    const { widget, leaveApp } = await openFamily(t);
    const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
    t.after(() => silent.close());
    await once(silent, 'listening');
    await leaveApp('en', `http://127.0.0.1:${silent.address().port}`);

    const { feed, nextRefresh } = await widget.run(String(NOW), 'feed', 'briefly');
    assert.deepEqual([feed, nextRefresh], [NOW, minutes(5)]);
    assert.doesNotMatch(widget.printed, /could not sync/);
  });

  test("a feed that the app has yet to send is not hidden by the server's answer", async (t) => {
    const { dad, widget, leaveApp } = await openFamily(t);
    await dad.add({ started_at: toInstant(minutes(-1)) });
    await leaveApp();
    assert.equal((await widget.refresh(NOW)).feed, minutes(-1));
  });

  test('what the app writes later comes before an older answer', async (t) => {
    const { server, dad, widget, leaveApp } = await openFamily(t);
    await widget.refresh(NOW);
    await dad.add();
    await dad.sync.syncNow();
    await leaveApp();
    server.faults.fail({ path: '/widget' });
    assert.equal((await widget.refresh(minutes(1))).feed, NOW);
  });

  test('two widgets that refresh within a minute make one request', async (t) => {
    const { mum, widget } = await openFamily(t);
    await widget.refresh(NOW);
    await mum.add();
    await mum.sync.syncNow();
    assert.equal((await widget.refresh(minutes(0.5))).feed, undefined);
    assert.equal((await widget.refresh(minutes(1))).feed, NOW);
  });

  test("it names its child, shows only that child's times, and a tap stays that child's", async (t) => {
    const { mum, dad, widget, leaveApp, importTaps, mumHas } = await openFamily(t);
    const first = (await dad.log()).baby;
    const profile = { name: 'Seo-u', birth_date: '2026-10-08', sex: 'male' };
    const second = await dad.db.write((sql) => addChild(sql, profile, NOW));
    const show = ({ id }) => dad.db.write((sql) => showChild(sql, id)).then(() => leaveApp());
    await widget.tap('feed', minutes(-30));
    await show(second);

    // The server has yet to hear of him.
    const early = await widget.tap('diaper', minutes(-20));
    assert.deepEqual([early.child, early.feed, early.diaper], ['Seo-u', undefined, minutes(-20)]);
    assert.equal((await mumHas()).length, 1);
    await dad.sync.syncNow();
    assert.equal((await widget.refresh(minutes(-15))).nextRefresh, minutes(5));
    await show(first);
    const hers = await widget.tap('feed', NOW);
    assert.deepEqual([hers.child, hers.diaper], [first.name, undefined]);

    const whose = (rows) => rows.map(({ type, baby_id }) => `${type} ${baby_id}`).sort();
    const expected = [`diaper ${second.id}`, `feed ${first.id}`, `feed ${first.id}`];
    assert.deepEqual(whose(await mumHas()), expected);
    await importTaps();
    assert.deepEqual(whose(await dad.rows()), expected);
    await settle(dad, mum);
    assert.deepEqual(whose(await mum.rows()), expected);
  });

  test("a removed parent's widget sends and hears nothing, and keeps the tap for the app", async (t) => {
    const { mum, dad, widget, mumHas } = await openFamily(t);
    await mum.account.removeMember((await dad.log()).userId);
    await mum.add({ type: 'diaper' });
    await mum.sync.syncNow();
    assert.equal((await widget.tap('feed', NOW)).diaper, undefined);
    assert.equal((await mumHas()).length, 1);
    assert.equal(widget.queue().length, 1);
  });

  test("the first release's snapshot and queue are read, and a new tap is written as it wrote one", async () => {
    const widget = newWidget();
    widget.write(
      'snapshot.json',
      readFileSync(join(import.meta.dirname, '../fixtures/snapshot-1.json')),
    );
    widget.write(`taps/${SWIFT_TAP.name}`, SWIFT_TAP.text);
    const { id, tappedAt } = JSON.parse(SWIFT_TAP.text);
    assert.deepEqual(await widget.refresh(NOW), {
      hasLog: true,
      feed: tappedAt,
      synced: 'Synced 6 Jan, 02:00',
    });

    await widget.tap('feed', tappedAt);
    const { name, text } = widget.queue().find((file) => file.name !== SWIFT_TAP.name);
    assert.equal(text, SWIFT_TAP.text.replace(id, /^([A-F\d-]{36})\.json$/.exec(name)[1]));
  });

  test('a damaged file holds up no other, and with no log a tap is not kept', async (t) => {
    const { widget, mumHas } = await openFamily(t);
    widget.write('taps/cut.json', SWIFT_TAP.text.slice(0, 50));
    widget.write('heard.json', '');
    await widget.tap('feed', NOW);
    assert.equal((await mumHas()).length, 1);

    const unused = newWidget();
    assert.deepEqual(await unused.tap('feed', NOW), {});
    assert.deepEqual(unused.queue(), []);
  });
});
