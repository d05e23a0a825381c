import { act } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { offline } from '../support/network';
import { dadDoes, dadHas, far, network, newCouple } from './support/backend';
import { closeApp, openApp, phone, readEntries, settle } from './support/phone';
import { leaveTap, snapshot, widgetFile } from './support/widgetFiles';

// The item that AppGroup.swift reads.
const widgetToken = () => keychain.get('group.app.babylog widget token');

/** The widget's request, from only what the app has left it. swift/ has the Swift itself make it. */
function widgetAsks(taps, { token = widgetToken(), server = snapshot().server } = {}) {
  const { statusCode, body } = far('inject', {
    method: 'POST',
    url: '/widget/sync',
    headers: { authorization: `Bearer ${token}` },
    payload: { household_id: server.householdId, now: Date.now(), taps },
  });
  return { statusCode, ...JSON.parse(body) };
}

beforeEach(newCouple);

test("with the app closed, the widget can send a tap and learn of the partner's feed", async () => {
  await closeApp();
  const feed = dadDoes('add');
  const tap = leaveTap('diaper', Date.now());
  expect(widgetAsks([tap]).latest).toEqual({
    feed: Date.parse(feed.started_at),
    diaper: tap.tappedAt,
  });

  await openApp();
  await act(() => phone().sync.syncNow());
  expect(await readEntries()).toHaveLength(2);
  expect(dadHas()).toHaveLength(2);
});

test.each([
  [{ amount_ml: 120 }, [{ amount_ml: 120 }]],
  [{ started_at: '2026-12-01T03:00:00.000Z' }, [{ started_at: '2026-12-01T03:00:00.000Z' }]],
  [{ deleted: true }, []],
])("an import hours later leaves the partner's change %j as it is", async (change, entries) => {
  await closeApp();
  const tap = leaveTap('feed', Date.now());
  widgetAsks([tap]);
  dadDoes('edit', tap.id, change);

  // With no signal, the import comes before the phone has heard of the change.
  jest.setSystemTime(Date.now() + 3 * 3_600_000);
  network.tamper = offline;
  await openApp();
  expect(await readEntries()).toMatchObject([{ id: tap.id, sync_state: 'pending' }]);

  network.tamper = null;
  await act(() => phone().sync.syncNow());
  expect(await readEntries()).toMatchObject(entries);
  expect(dadHas()).toMatchObject([change]);
});

test("signing out ends the widget's token, and takes away all that the widget knew", async () => {
  const before = { token: widgetToken(), server: snapshot().server };
  widgetFile('heard.json').create();
  await act(() => phone().account.signOut());
  await settle();

  expect(widgetToken()).toBeUndefined();
  expect(snapshot()).toMatchObject({ hasLog: false, server: null });
  expect(widgetFile('heard.json').exists).toBe(false);
  expect(widgetAsks([], before).statusCode).toBe(401);
});

test("the widget's keychain group holds its own token, and never the app's", () => {
  expect([...keychain.keys()].filter((name) => !name.startsWith('private '))).toEqual([
    'group.app.babylog widget token',
  ]);
  expect(keychain.get('private app tokens')).not.toContain(widgetToken());
});
