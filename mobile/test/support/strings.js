import enUS from '../../src/i18n/en-US.js';
import i18n from '../../src/i18n/index.js';

/** A US phone's English, as a language of its own, so that one test can read both kinds. */
export const US = 'en-US';
i18n.addResourceBundle(US, 'translation', enUS);

const flatten = (tree, prefix) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

/** A language's strings by their whole keys, such as `common.back`. */
export const stringsOf = (language) =>
  Object.fromEntries(flatten(i18n.getResourceBundle(language, 'translation'), ''));
