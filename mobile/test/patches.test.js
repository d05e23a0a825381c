import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { parsePatchFile } from 'patch-package/dist/patch/parse.js';
import { MOBILE, ROOT } from '../../scripts/shell.js';

const folder = join(MOBILE, 'patches');
const read = (...path) => readFileSync(join(...path), 'utf8').replaceAll('\r\n', '\n');

for (const name of readdirSync(folder)) {
  test(`the install has applied ${name}, to the version that it was written for`, () => {
    const [, spelling, version] = /^(.+)\+(.+)\.patch$/.exec(name);
    const library = spelling.replace('+', '/');
    assert.equal(JSON.parse(read(ROOT, 'node_modules', library, 'package.json')).version, version);

    for (const { path, hunks } of parsePatchFile(read(folder, name))) {
      for (const { parts } of hunks) {
        const patched = parts.flatMap(({ type, lines }) => (type === 'deletion' ? [] : lines));
        assert.ok(read(ROOT, path).includes(patched.join('\n')), `${path} is not patched`);
      }
    }
  });
}
