import { act, screen } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { runTasks } from 'expo-task-manager';
import { useSettings } from '../../src/stores/settings';
import { offline } from '../support/network';
import { never } from '../support/until';
import { clickOn, press, send, startTask, words } from './support/androidWidget';
import { dadDoes, dadHas, EMAIL, far, network, newCouple } from './support/backend';
import { closeApp, openApp, phone, readEntries, settle, tap } from './support/phone';
import { eraseFiles } from './support/nativeFiles';

const clockTime = (instant) => new Date(instant).toTimeString().slice(0, 5);

beforeEach(async () => {
  useSettings.setState({ language: 'en' });
  await newCouple();
  await closeApp();
});

test("a tap is on the server when the widget's task ends, at the time of the touch", async () => {
  const touchedAt = Date.now() - 4000;
  await send(...clickOn('Feed', touchedAt));
  expect(dadHas()).toMatchObject([{ type: 'feed', started_at: new Date(touchedAt).toISOString() }]);
});

test('the tap is drawn before the server is asked', async () => {
  network.tamper = never;
  startTask(...clickOn('Feed'));
  expect(words('QuickLog')).toContain('0 m ago');
  await settle();
  expect(words('LastFeed')).toContain('0 m ago');
});

test('two quick taps that start the app together are two entries', async () => {
  await Promise.all([startTask(...clickOn('Feed')), startTask(...clickOn('Diaper'))]);
  expect(
    dadHas()
      .map(({ type }) => type)
      .sort(),
  ).toEqual(['diaper', 'feed']);
});

test('a task that Android runs twice, and a bounce that comes after the sync, add nothing', async () => {
  const [click, bounce] = [clickOn('Feed'), clickOn('Feed', Date.now() + 200)];
  for (const task of [click, bounce, click]) await send(...task);
  expect(dadHas()).toHaveLength(1);
});

test('a tap with no signal goes up with the background task', async () => {
  network.tamper = offline;
  await press('Diaper');
  await closeApp();
  expect(dadHas()).toEqual([]);

  network.tamper = null;
  await runTasks();
  expect(dadHas()).toMatchObject([{ type: 'diaper' }]);
});

test("the next update shows the partner's feed, and when the server was last heard from", async () => {
  const feed = dadDoes('add');
  jest.setSystemTime(Date.parse(feed.started_at) + 30 * 60_000);
  const heardAt = clockTime(Date.now());
  await send('WIDGET_UPDATE', 'LastFeed');
  const shown = (ago) => ['Last feed', ago, expect.any(String), expect.stringContaining(heardAt)];
  expect(words('LastFeed')).toEqual(shown('30 m ago'));

  await closeApp();
  network.tamper = offline;
  jest.setSystemTime(Date.now() + 30 * 60_000);
  await send('WIDGET_UPDATE', 'LastFeed');
  expect(words('LastFeed')).toEqual(shown('1 h 0 m ago'));
});

test("a log restored from Android's backup, with no token, is whole and signs in again", async () => {
  network.tamper = offline;
  await press('Feed');
  await closeApp();
  keychain.clear();
  eraseFiles();

  network.tamper = null;
  await openApp();
  const { account, sync } = phone();
  await tap('home-sharing');
  expect(screen.getByTestId('notice-signed_out')).toBeOnTheScreen();
  expect(await readEntries()).toHaveLength(1);

  await act(async () => {
    await account.startEmail(EMAIL, 'en');
    await account.verifyEmail(EMAIL, far('server.codeFor', EMAIL));
    await sync.syncNow();
  });
  expect(screen.queryByTestId('notice-signed_out')).toBeNull();
  expect(dadHas()).toHaveLength(1);
});
