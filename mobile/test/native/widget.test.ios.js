import { ExtensionStorage } from '@bacons/apple-targets';
import { createRecord } from '../../src/db/edits';
import { newParent, write } from './support/phone';

test('iOS is asked to reload the widget only when what it shows has changed', async () => {
  await newParent('2027-01-06T08:00Z');
  const reload = jest.spyOn(ExtensionStorage, 'reloadWidget');
  const log = (type) =>
    write((sql) =>
      createRecord(sql, 'entries', { type, started_at: '2027-01-06T07:00:00Z' }, Date.now()),
    );

  await log('other');
  expect(reload).not.toHaveBeenCalled();
  await log('feed');
  expect(reload).toHaveBeenCalledTimes(1);
});
