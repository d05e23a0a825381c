/** The sorts of diaper, each diaper counted once, so that they never add up to more than all. */
function diaperWords({ diapers, wetDiapers, dirtyDiapers, bothDiapers }, t, format) {
  const sorts = [
    ['wet', wetDiapers - bothDiapers],
    ['dirty', dirtyDiapers - bothDiapers],
    ['both', bothDiapers],
  ].flatMap(([kind, n]) => (n > 0 ? t(`history.diapers.${kind}`, { n }) : []));
  const all = format.count('diapers', diapers);
  return sorts.length > 0 ? `${all} (${sorts.join(', ')})` : all;
}

/** A day's figures (see `totalsOfDay`), each in a few words. A figure of nothing is left out. */
export function describeTotals(totals, t, format) {
  const { feeds, volumeMl, nursingMs, solids, solidsG, sleepMs, pumpedMl } = totals;
  const grams = solidsG > 0 ? `, ${format.quantity('amount_g', solidsG)}` : '';
  return [
    feeds && format.count('feeds', feeds),
    volumeMl && format.quantity('amount_ml', volumeMl),
    nursingMs && t('history.nursingTotal', { duration: format.duration(nursingMs) }),
    solids && format.count('solids', solids) + grams,
    totals.diapers && diaperWords(totals, t, format),
    sleepMs && t('history.sleepTotal', { duration: format.duration(sleepMs) }),
    pumpedMl && t('history.pumpedTotal', { amount: format.quantity('amount_ml', pumpedMl) }),
    totals.highestTemperatureC &&
      t('history.highestTemperature', {
        amount: format.quantity('temperature_c', totals.highestTemperatureC),
      }),
  ].filter(Boolean);
}
