import { namesOf } from './describeChildren';

/** What a merge brings, as "3 new records, 1 changed record". With nothing, it is empty. */
export function describeBrought({ entries = 0, measurements = 0, changed = 0 }, t, format) {
  return Object.entries({ new: entries + measurements, changed })
    .filter(([, n]) => n > 0)
    .map(([what, n]) =>
      t(`merge.counts.${what}.${n === 1 ? 'one' : 'other'}`, { n: format.number(n) }),
    )
    .join(', ');
}

/** The sentences that say what an `Undoing` does, for a step that was taken `how`. */
export function describeUndo(how, { going, staying, reverted }, t, format) {
  const counted = (what, n) =>
    n > 0 && t(`steps.${what}.${n === 1 ? 'one' : 'other'}`, { n: format.number(n) });
  const isAny = going + reverted > 0;
  return [
    counted('going', going),
    counted('reverted', reverted),
    counted('staying', staying),
    t(isAny ? `steps.afterwards.${how}` : 'steps.nothingGoes'),
  ].filter(Boolean);
}

/** The names of those `children` who have these `ids`. With none, nothing. */
export const namesAmong = (children, ids = [], t) =>
  namesOf(
    children.filter(({ id }) => ids.includes(id)),
    t,
  );
