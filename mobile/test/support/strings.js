import i18n from '../../src/i18n/index.js';

const flatten = (tree, prefix) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

/** A language's strings by their whole keys, such as `common.back`. */
export const stringsOf = (language) =>
  Object.fromEntries(flatten(i18n.getResourceBundle(language, 'translation'), ''));
