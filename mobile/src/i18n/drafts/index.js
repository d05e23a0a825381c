import accounts from './accounts.js';
import editor from './editor.js';
import home from './home.js';
import list from './list.js';
import readers from './readers.js';
import reports from './reports.js';
import server from './server.js';
import steps from './steps.js';
import versions from './versions.js';

// Words of features under way, each laid over its language's file. `null` takes a key away.
const DRAFTS = [accounts, editor, home, list, readers, reports, server, steps, versions];

function layOver(strings, draft) {
  for (const [key, value] of Object.entries(draft)) {
    if (value === null) delete strings[key];
    else if (typeof value === 'string') strings[key] = value;
    else strings[key] = layOver(typeof strings[key] === 'object' ? strings[key] : {}, value);
  }
  return strings;
}

export const withDrafts = (language, strings) =>
  DRAFTS.reduce((all, draft) => layOver(all, draft[language]), strings);
