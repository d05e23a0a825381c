import { byId, tap } from '../app.js';
import { pickFiles } from '../importing.js';
import { dialog, visit } from './moves.js';

/** A leg of the tour: see stops.js. Whatever the screen quotes from a file is a `typed` word. */
export async function* importing({ page, typed: { baby } }) {
  const file = (...lines) => [baby, lines.join('\n')];
  const unknown = file('Item,Price', 'Milk,2');

  yield* visit(page, 'import', 'import-start', 'import-pick');
  await pickFiles(page, unknown);
  await byId(page, 'import-refusal').waitFor();
  yield 'import-refused';

  await pickFiles(page, file('Baby,Time,Amount', `"${baby}",2/12/26 10:00,3`, '2,2/12/26 11:00,3'));
  await byId(page, 'import-questions').waitFor();
  yield 'import-questions';
  yield* visit(page, 'import-new-child', 'import-child-1-new', 'import-child-done');

  // Its note is 0xA1A4, which is a middle dot in Korean Excel's encoding.
  const saved = Buffer.from(
    'Baby,Time,Status,Note\n,2026-12-02 10:00,1,2 3 4 5 6 7 \xa1\xa4',
    'latin1',
  );
  await pickFiles(page, [baby, saved]);
  await byId(page, 'import-euc-kr').waitFor();
  yield 'import-encoding';

  const types = ['Sleep', 'Diaper', 'Tummy time', 'Temp', baby];
  const header = 'Type,Start,Start Condition,Start Location,End Condition';
  await pickFiles(
    page,
    file(header, ...types.map((type) => `"${type}",2026-12-02 10:00`)),
    unknown,
  );
  await byId(page, 'baby-name').fill(baby);
  await byId(page, 'birth-date').fill('2026-10-08');
  await tap(page, 'sex-female');
  yield 'import-preview';
  yield* visit(page, 'home-imported', 'import-confirm', 'notice-imported');
  yield* dialog(page, 'undo-import', 'undo-imported');
}
