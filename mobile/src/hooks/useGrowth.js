import { useMemo } from 'react';
import { readMeasurements } from '../db/measurements';
import { growthOf, MEASURES, weightChanges } from '../domain/growth';
import { loadWhoTables } from '../platform/whoTables';
import useChildQuery from './useChildQuery';
import useLog from './useLog';

/**
 * The `measurements`, a chart for each measure (see `growthOf`) and the weights' `changes`.
 * `undefined` while they load.
 */
export default function useGrowth() {
  const baby = useLog()?.baby;
  const measurements = useChildQuery(readMeasurements);

  return useMemo(() => {
    if (!baby || !measurements) return undefined;
    const tables = loadWhoTables();
    const charts = MEASURES.map((measure) => ({
      ...measure,
      ...growthOf(measure, measurements, baby, tables),
    }));
    const changes = weightChanges(charts.find(({ name }) => name === 'weight').points);
    return {
      measurements,
      charts,
      changes,
      birthDate: baby.birth_date,
      hasTables: tables !== null,
    };
  }, [baby, measurements]);
}
