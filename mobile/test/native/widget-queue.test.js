import { act, screen } from '@testing-library/react-native';
import { disk } from 'expo-sqlite';
import Toast from 'react-native-toast-message';
import { createRecord, editRecord } from '../../src/db/edits';
import { clearPhone } from '../../src/db/account/phone';
import { importWidgetTaps } from '../../src/platform/widget';
import { useSettings } from '../../src/stores/settings';
import { SWIFT_TAP } from '../support/swiftTap';
import {
  closeApp,
  comeToForeground,
  newParent,
  openApp,
  phone,
  readEntries,
  settle,
  write,
} from './support/phone';
import { leaveFile, leaveTap, queued, snapshot } from './support/widgetFiles';

const SWIFT_ENTRY = {
  id: 'e621e1f8-c36c-495a-93fc-0c247a3e6e5f',
  type: 'feed',
  started_at: '2027-01-06T03:05:00.123Z',
};

beforeEach(async () => {
  useSettings.setState({ language: 'en' });
  await newParent('2027-01-06T08:00Z');
});
afterEach(() => jest.restoreAllMocks());

test('acceptance 10: a queue file as the Swift writes it is in the log at the tap time on launch', async () => {
  await closeApp();
  leaveFile(SWIFT_TAP);
  await openApp();
  expect(await readEntries()).toMatchObject([{ ...SWIFT_ENTRY, sync_state: 'pending' }]);
  expect(screen.getByTestId(`entry-${SWIFT_ENTRY.id}`)).toBeOnTheScreen();
  expect(queued().list()).toEqual([]);
  expect(snapshot().latest).toEqual({ feed: Date.parse(SWIFT_ENTRY.started_at) });
});

test('a tap is imported when the app comes to the foreground, once though two imports overlap', async () => {
  leaveFile(SWIFT_TAP);
  await comeToForeground();
  expect(await readEntries()).toHaveLength(1);

  leaveTap('diaper', Date.now());
  await act(() => Promise.all([importWidgetTaps(phone().db), importWidgetTaps(phone().db)]));
  expect(await readEntries()).toHaveLength(2);
});

test.each([
  [{ amount_ml: 120 }, [{ ...SWIFT_ENTRY, amount_ml: 120 }]],
  [{ deleted: true }, []],
])('a file that a crash left behind does not undo the edit %j', async (changes, entries) => {
  leaveFile(SWIFT_TAP);
  await comeToForeground();
  await write((sql) => editRecord(sql, 'entries', SWIFT_ENTRY.id, changes, Date.now()));

  leaveFile(SWIFT_TAP);
  await comeToForeground();
  expect(await readEntries()).toMatchObject(entries);
  expect(queued().list()).toEqual([]);
});

test('a tap that cannot be stored is reported, and stays queued until it can be', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const show = jest.spyOn(Toast, 'show');
  leaveFile(SWIFT_TAP);
  await disk.connection.execAsync('PRAGMA query_only = ON');
  await comeToForeground();
  expect(show.mock.lastCall[0].props.message).toMatch('Not saved');

  await disk.connection.execAsync('PRAGMA query_only = OFF');
  await comeToForeground();
  expect(await readEntries()).toMatchObject([SWIFT_ENTRY]);
});

test("an entry that a partner's fast clock has put in the future is no last feed", async () => {
  for (const started_at of [SWIFT_ENTRY.started_at, '2027-01-06T11:00:00Z']) {
    await write((sql) => createRecord(sql, 'entries', { type: 'feed', started_at }, Date.now()));
  }
  expect(snapshot().latest).toEqual({ feed: Date.parse(SWIFT_ENTRY.started_at) });
});

test('damaged files hold up no other', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  leaveFile({ name: 'empty.json', text: '' });
  leaveFile({ name: 'cut.json', text: SWIFT_TAP.text.slice(0, 50) });
  leaveFile({ name: 'null.json', text: 'null' });
  leaveTap('sleep', Date.now());
  leaveTap('feed', 1e15);
  leaveFile(SWIFT_TAP);
  await comeToForeground();
  expect(await readEntries()).toMatchObject([SWIFT_ENTRY]);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('cut.json'), expect.anything());
});

test('two taps 200 ms apart are one entry, and two 1 s apart are two', async () => {
  for (const ms of [0, 200]) leaveTap('feed', Date.now() + ms);
  for (const ms of [0, 1000]) leaveTap('diaper', Date.now() + ms);
  await comeToForeground();
  expect((await readEntries()).map(({ type }) => type).sort()).toEqual([
    'diaper',
    'diaper',
    'feed',
  ]);
});

test("the snapshot follows the partner's feeds, and says when a shared log last synced", async () => {
  expect(snapshot().labels.synced).toBeNull();
  await write(async (sql) => {
    await sql.run(
      `INSERT INTO members (log_id, user_id, display_name, colour, role, joined_at)
       SELECT log_id, 'partner', '', 'ocean', 'member', '2027' FROM phone`,
    );
    await createRecord(sql, 'entries', SWIFT_ENTRY, Date.now());
  }, 'sync');
  await act(() => phone().sync.status.setState({ lastSyncedAt: Date.parse('2027-01-06T15:05') }));
  await settle();
  expect(snapshot()).toMatchObject({
    latest: { feed: Date.parse(SWIFT_ENTRY.started_at) },
    labels: { synced: 'Synced 6 Jan, 15:05' },
  });

  await act(() => useSettings.setState({ language: 'ko' }));
  await settle();
  expect(snapshot()).toMatchObject({
    language: 'ko',
    labels: { lastFeed: '마지막 수유', ago: '%@ 전', synced: '1월 6일 15:05 동기화' },
  });
});

test('sign-out clears the snapshot and the queue', async () => {
  await write((sql) => createRecord(sql, 'entries', SWIFT_ENTRY, Date.now()));
  leaveTap('feed', Date.now());
  await write(clearPhone, 'sync');
  expect(snapshot().hasLog).toBe(false);
  expect(snapshot().latest).toEqual({});
  expect(queued().exists).toBe(false);
});
