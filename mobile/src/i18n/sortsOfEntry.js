import { LANGUAGES, MILKS, TYPES } from '@baby-log/core';
import i18n from './index.js';

const sort = (values, ...keys) => ({
  values,
  names: keys.flatMap((key) => LANGUAGES.map((lng) => i18n.t(key, { lng }))),
});

/** What a search can name, in either language, with the `values` that such an entry has. */
export function sortsOfEntry() {
  const ofTypes = Object.entries(TYPES).flatMap(([type, { kindField, kinds = {} }]) => [
    // An Other is named by its kind, which has an index of its own.
    ...(type === 'other' ? [] : [sort({ type }, `types.${type}`)]),
    ...Object.entries(kinds).map(([kind, { isNursing }]) =>
      sort(
        { ...(type !== 'other' && { type }), [kindField]: kind },
        `kinds.${kind}`,
        ...(isNursing ? ['row.nursing'] : []),
      ),
    ),
  ]);
  return [
    ...ofTypes,
    sort({ type: 'feed', at_breast: 1 }, 'row.nursing'),
    ...MILKS.map((milk) => sort({ type: 'feed', milk }, `kinds.${milk}`)),
  ];
}
