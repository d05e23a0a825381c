/** What a merge brings, as "3 new records, 1 changed record". With nothing, it is empty. */
export function describeBrought({ entries = 0, measurements = 0, changed = 0 }, t, format) {
  return Object.entries({ new: entries + measurements, changed })
    .filter(([, n]) => n > 0)
    .map(([what, n]) =>
      t(`merge.counts.${what}.${n === 1 ? 'one' : 'other'}`, { n: format.number(n) }),
    )
    .join(', ');
}
