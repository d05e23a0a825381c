import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { keychain } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { registered, runTasks } from 'expo-task-manager';
import '../../index';
import { startPhone } from '../../src/stores/phone';
import { useSettings } from '../../src/stores/settings';
import { playSound, stopSound } from '../../src/stores/sound';
import { openLog } from '../support/log';
import { offline } from '../support/network';
import { never } from '../support/until';
import { dadDoes, dadHas, network, newCouple } from './support/backend';
import {
  closeApp,
  goToBackground,
  newPhone,
  openApp,
  phone,
  readEntries,
  removeApp,
  reportNetwork,
  settle,
  tap,
  type,
} from './support/phone';
import { leaveTap, queued, snapshot } from './support/widgetFiles';

const startOf = (entry) => Date.parse(entry.started_at);

// First in the file, since the settings are read once.
test('woken before any screen, the app opens once, speaks the stored language and sends nothing', async () => {
  newPhone('2027-01-06T03:00');
  await openLog(await openDatabaseAsync());
  await AsyncStorage.setItem('settings', JSON.stringify({ state: { language: 'ko' }, version: 0 }));
  leaveTap('feed', Date.now());

  const [first, second] = await Promise.all([startPhone(), startPhone(), runTasks()]);
  expect(second).toBe(first);
  expect(await readEntries()).toHaveLength(1);
  expect(snapshot()).toMatchObject({ labels: { lastFeed: '마지막 수유' }, server: null });
  expect(network.requests).toEqual([]);
  expect([...registered.values()]).toEqual([{ minimumInterval: 15 }]);
});

describe('in a shared log', () => {
  beforeEach(async () => {
    useSettings.setState({ language: 'en', volume_unit: 'ml' });
    await newCouple();
  });

  test("the background task sends what waits, and the widget learns of the partner's feed", async () => {
    network.tamper = offline;
    await tap('log-diaper');
    await closeApp();
    const waiting = leaveTap('feed', Date.now() - 60_000);
    const feed = dadDoes('add');

    network.tamper = null;
    expect(await runTasks()).toEqual([1]);
    expect(snapshot()).toMatchObject({ latest: { feed: startOf(feed) }, server: { unsent: {} } });
    expect(queued().list()).toEqual([]);
    const entries = dadHas();
    expect(entries.map(({ type }) => type).sort()).toEqual(['diaper', 'feed', 'feed']);
    expect(startOf(entries.find(({ id }) => id === waiting.id))).toBe(waiting.tappedAt);
  });

  test('against a server that never answers, the tap is kept and shown', async () => {
    await closeApp();
    network.tamper = never;
    const { tappedAt } = leaveTap('feed', Date.now());
    await Promise.all([runTasks(), settle(25_000)]);
    expect(await readEntries()).toMatchObject([{ sync_state: 'pending' }]);
    expect(snapshot().server.unsent).toEqual({ feed: tappedAt });
  });

  test('whatever hangs, the task ends in 25 s', async () => {
    phone().db.read(never);
    const isDone = jest.fn();
    runTasks().then(isDone);
    await settle(24_900);
    expect(isDone).not.toHaveBeenCalled();
    await settle(100);
    expect(isDone).toHaveBeenCalled();
  });

  test.each([
    ['in view', () => {}],
    ['out of view', goToBackground],
  ])('an entry goes up when the network returns, with the app %s', async (_, leave) => {
    network.tamper = offline;
    await reportNetwork(false);
    await tap('log-feed');
    expect(screen.getByText('offline — saved on this phone')).toBeOnTheScreen();
    await leave();

    network.tamper = null;
    await reportNetwork(true);
    await settle();
    expect(dadHas()).toHaveLength(1);
  });

  test('an editor that is sent away saves, and the partner gets the change', async () => {
    await tap('log-feed', 'toast-edit');
    await type('amount', '90');
    expect(dadHas()).toHaveLength(1);
    await goToBackground();
    expect(dadHas()).toMatchObject([{ amount_ml: 90 }]);
  });

  test('while a sound plays with the screen off, sync goes on with no timer', async () => {
    await act(() => playSound('rain'));
    // A request is left hanging on a network that has gone.
    network.tamper = never;
    phone().sync.syncNow();
    await goToBackground();
    network.tamper = null;
    for (const count of [2, 4]) {
      leaveTap('diaper', Date.now());
      const feed = dadDoes('add');
      jest.setSystemTime(Date.now() + 30_000);
      await act(async () => audio.player.report());
      await settle();
      expect(snapshot().latest.feed).toBe(startOf(feed));
      expect(dadHas()).toHaveLength(count);
    }
    await act(async () => stopSound());
  });

  test("a keychain that outlives a reinstall is emptied, and the old account's tokens are never used", async () => {
    await closeApp();
    expect(keychain.size).toBeGreaterThan(0);
    removeApp();
    network.requests.length = 0;
    await openApp();
    expect(screen.getByTestId('start-log')).toBeOnTheScreen();
    expect([...keychain]).toEqual([]);
    expect(network.requests).toEqual([]);
  });
});
