import { execFile } from 'node:child_process';
import { readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { temporaryFolder } from './databases.js';
import { THIS_CHECKOUT } from './processes.js';

const MANUAL = readFileSync(path.join(THIS_CHECKOUT, 'docs/server.md'), 'utf8');

/** The first block in `language` under a heading of docs/server.md. */
export function documented(heading, language = 'sh') {
  const [, section] = MANUAL.split(`# ${heading}\n`);
  return section.split(`\`\`\`${language}\n`)[1].split('```')[0];
}

const bin = temporaryFolder();
symlinkSync(path.join(THIS_CHECKOUT, 'backend/cli.js'), path.join(bin, 'baby-log'));

/** Runs commands as an operator would, in a shell in the folder `cwd`. Resolves to their output. */
export async function runInShell(commands, settings, cwd) {
  const env = { PATH: `${bin}:${process.env.PATH}`, HOME: cwd, ...settings };
  return (await promisify(execFile)('sh', ['-ec', commands], { cwd, env })).stdout;
}
