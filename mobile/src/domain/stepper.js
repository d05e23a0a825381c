import { inUnit, rangeInUnit, readNumber, readQuantity, unitOf, UNITS } from './units.js';

/** A quantity's text after one press of a stepper. An empty field starts from the `usual` value. */
export function stepQuantity(field, text, direction, units, usual) {
  const unit = unitOf(field, units);
  const { value, error } = readQuantity(field, text, units);
  if (value === null && usual) return String(inUnit(usual, unit));
  const { min, max } = rangeInUnit(field, unit);
  if (error === 'out_of_range') return String(readNumber(text).value < min ? min : max);

  // Counted in the smallest amount shown, since tenths do not add up exactly.
  const scale = 10 ** UNITS[unit].decimals;
  const [shown, step] = [inUnit(value ?? 0, unit), UNITS[unit].step].map((n) =>
    Math.round(n * scale),
  );
  const round = direction > 0 ? Math.floor : Math.ceil;
  const stepped = ((round(shown / step) + direction) * step) / scale;
  return String(Math.min(max, Math.max(min, stepped)));
}
