import { readdirSync, readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

export const parseSwift = (source) => parse('swift', source).root();

const folder = new URL('../../targets/widget/', import.meta.url);

/** The iOS widget's source files, by name. */
export const SWIFT_SOURCES = Object.fromEntries(
  readdirSync(folder)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => [name, readFileSync(new URL(name, folder), 'utf8')]),
);
