import { MEASURES } from '../domain/growth.js';

const NO_BREAK_SPACE = '\u00A0';

/** A measurement's values, then any `marks`. A line may break between two, and never inside a value. */
export const describeMeasurement = (measurement, t, format, marks = []) =>
  MEASURES.filter(({ field }) => measurement[field] !== null)
    .map(({ name, field }) =>
      t(`growth.values.${name}`, { value: format.quantity(field, measurement[field]) }),
    )
    .map((value) => value.replaceAll(' ', NO_BREAK_SPACE))
    .concat(marks)
    .join(`${NO_BREAK_SPACE}· `);
