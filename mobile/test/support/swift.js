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

/** The fields of a struct in SharedFolder.swift, as `{ name: type }`. */
export function structFields(name) {
  const struct = parseSwift(SWIFT_SOURCES['SharedFolder.swift'])
    .findAll({ rule: { kind: 'class_declaration' } })
    .find((node) => node.field('name').text() === name);
  const fields = struct.field('body').children();
  return Object.fromEntries(
    fields
      .filter((node) => node.is('property_declaration'))
      .map((node) => /^let (\w+): (.+)$/.exec(node.text()).slice(1)),
  );
}
