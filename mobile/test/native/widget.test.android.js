import { act, screen } from '@testing-library/react-native';
import { addChild, showChild } from '../../src/db/children';
import { clearPhone } from '../../src/db/account/phone';
import { useSettings } from '../../src/stores/settings';
import { clickOn, parts, press, send, words } from './support/androidWidget';
import {
  closeApp,
  newParent,
  newPhone,
  openApp,
  readEntries,
  settle,
  write,
} from './support/phone';

// expo-localization's stand-in is a phone set to the 24-hour clock.
beforeEach(() => useSettings.setState({ language: 'en' }));

test('acceptance 10: Feed on the Android widget with the app closed is in the log at the tap time', async () => {
  await newParent('2027-01-06T01:00');
  await closeApp();
  expect(words('QuickLog')).toEqual(['Last feed', 'None yet', 'Feed', 'Diaper']);

  jest.setSystemTime(new Date('2027-01-06T03:05'));
  await press('Feed');
  expect(words('LastFeed')).toEqual(['Last feed', '0 m ago', 'Today, 03:05']);

  jest.setSystemTime(new Date('2027-01-06T05:19'));
  await press('Diaper');
  expect(words('QuickLog')).toEqual([
    'Last feed',
    '2 h 14 m ago',
    'Today, 03:05',
    'Feed',
    '03:05',
    'Diaper',
    '05:19',
  ]);

  jest.setSystemTime(new Date('2027-01-06T08:00'));
  await openApp();
  expect(screen.getByText('Last feed 4 h 55 m ago')).toBeOnTheScreen();
  expect(await readEntries()).toMatchObject([
    {
      type: 'diaper',
      started_at: new Date('2027-01-06T05:19').toISOString(),
      sync_state: 'pending',
    },
    { type: 'feed', started_at: new Date('2027-01-06T03:05').toISOString(), sync_state: 'pending' },
  ]);
});

test('the half-hourly update moves the elapsed time, in the language of the app', async () => {
  await newParent('2027-01-06T03:05');
  await press('Feed');
  await act(() => useSettings.setState({ language: 'ko' }));
  await settle();
  await closeApp();

  jest.setSystemTime(new Date('2027-01-06T03:35:30'));
  await send('WIDGET_UPDATE', 'LastFeed');
  expect(words('LastFeed')).toEqual(['마지막 수유', '30분 전', '오늘 03:05']);
});

test('a widget added before the first launch only opens the app', async () => {
  newPhone('2027-01-06T03:05');
  await send('WIDGET_ADDED', 'QuickLog');
  expect(words('QuickLog')).toEqual(['Open the app to start']);
  expect(parts('QuickLog').flatMap(({ props }) => props.clickAction ?? [])).toEqual(['OPEN_APP']);
});

test('sign-out empties the picture', async () => {
  await newParent('2027-01-06T03:05');
  await press('Feed');
  await write(clearPhone, 'sync');
  expect(words('QuickLog')).toEqual(['Open the app to start']);
});

test('the widget names its child, and a tap is that child’s though the app has switched since', async () => {
  await newParent('2027-01-06T03:05');
  const profile = { name: 'Seo-u', birth_date: '2026-10-08', sex: 'male' };
  let second;
  await write(async (sql) => {
    second = await addChild(sql, profile, Date.now());
  });
  const onFirst = clickOn('Feed');
  await write((sql) => showChild(sql, second.id));
  await send(...onFirst);
  expect(words('LastFeed')).toEqual(['Seo-u', 'Last feed', 'None yet']);

  await press('Feed');
  expect(words('LastFeed')).toEqual(['Seo-u', 'Last feed', '0 m ago', 'Today, 03:05']);
});
