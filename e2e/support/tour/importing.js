import { byId, tap } from '../app.js';
import { pickFiles } from '../importing.js';
import { dialog, visit } from './moves.js';

/** A leg of the tour: see stops.js. */
export async function* importing({ page, typed }) {
  yield* visit(page, 'import', 'import-start', 'import-pick');
  await pickFiles(page, ['shopping.csv', 'Item,Price\nMilk,2']);
  await byId(page, 'import-refusal').waitFor();
  yield 'import-refused';

  const rows = [typed.baby, 'Bo'].map((child) => `"${child}",2/12/26 10:00,3`);
  await pickFiles(page, ['formula.csv', ['Baby,Time,Amount', ...rows].join('\n')]);
  await byId(page, 'import-questions').waitFor();
  yield 'import-questions';

  await pickFiles(page, 'nara.csv', ['photo.txt', 'A photo']);
  await byId(page, 'import-as_other').waitFor();
  yield 'import-preview';
  yield* visit(page, 'home-imported', 'import-confirm', 'notice-imported');
  yield* dialog(page, 'undo-import', 'undo-imported');
  await tap(page, 'dismiss-imported');
}
