import { fromDateText } from '../domain/calendar.js';
import { MEASURES } from '../domain/growth.js';
import { partsInUnit } from '../domain/units.js';

/** A measurement's values, then any `marks`. */
export const describeMeasurement = (measurement, t, format, marks = []) =>
  MEASURES.filter(({ field }) => measurement[field] !== null)
    .map(({ name, field }) =>
      t(`growth.values.${name}`, { value: format.quantity(field, measurement[field]) }),
    )
    .concat(marks)
    .join(', ');

const signed = (size, text) => `${['−', '±', '+'][Math.sign(size) + 1]}${text}`;

/** A change of weight in the small unit that a scale shows: grams, or ounces up to a pound. */
function weightStep(kg, t, format) {
  const size = Math.abs(kg);
  const { lb, oz } = partsInUnit(size, 'lb');
  const [value, unit, isSmall] =
    format.units.weight_unit === 'lb'
      ? [oz, 'oz', lb === 0]
      : [Math.round(size * 1000), 'g', size < 0.9995];
  if (!isSmall) return signed(kg, format.quantity('weight_kg', size));
  return signed(value && kg, t('quantity', { value, unit: t(`units.${unit}`) }));
}

/** A weight's lines of `weightChanges`, if it has any. */
export function describeWeightChange({ sinceLast, fromBirth } = {}, t, format) {
  const percent = Math.abs(100 * fromBirth?.share).toFixed(1);
  return [
    sinceLast &&
      t('growth.sinceLast', {
        change: weightStep(sinceLast.kg, t, format),
        date: sinceLast.isSameYear
          ? format.monthAndDay(fromDateText(sinceLast.date))
          : format.date(sinceLast.date),
      }),
    fromBirth &&
      t('growth.fromBirth', {
        change: weightStep(fromBirth.kg, t, format),
        percent: signed(Number(percent) && fromBirth.share, percent),
      }),
  ].filter(Boolean);
}
