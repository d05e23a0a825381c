import { RANGES } from '@baby-log/core';
import { refused, setsAny, shownBy, editedBy } from './entryInputs.js';

const SHARES = ['left_ml', 'right_ml'];
// A total and its sides are each rounded on screen, to a tenth of an ounce at worst.
const ROUNDING_ML = 4.5;

/** Whether a pumping's sides make its total, or leave room for the one that is not given. */
function sharesFit({ amount_ml, left_ml, right_ml }) {
  const rest = amount_ml - left_ml - right_ml;
  return rest >= -ROUNDING_ML && (rest <= ROUNDING_ML || left_ml === null || right_ml === null);
}

/**
 * A pumping's total follows its sides, though one side alone only raises a total that was given by
 * itself. A typed total takes the place of stored sides that no longer make it.
 */
export function withSharesAdded(inputs, entry, touched, units) {
  const isShare = ({ control }) => control === 'share';
  const isTotal = ({ field }) => field === 'amount_ml';
  const replacing = (isMeant, change) =>
    inputs.map((input) => (isMeant(input) ? change(input) : input));
  const setsShare = setsAny(SHARES);
  const edited = editedBy(entry, inputs);
  const sum = edited.left_ml + edited.right_ml;

  if (!inputs.some(setsShare)) {
    if (!inputs.some(setsAny(['amount_ml'])) || sharesFit(edited)) return inputs;
    const isTyped = ({ name }) => touched[name] !== undefined;
    if (inputs.filter(isShare).some(isTyped))
      return replacing(isTotal, (input) => refused(input, 'sides_differ'));
    return replacing(isShare, (input) => ({
      ...input,
      value: '',
      change: { [input.field]: null },
    }));
  }
  if (sum > RANGES.amount_ml.max)
    return replacing(setsShare, (input) => refused(input, 'sides_too_much'));
  if (touched.amount) {
    return sharesFit(edited)
      ? inputs
      : replacing(setsShare, (input) => refused(input, 'sides_differ'));
  }
  const wasSum = entry.amount_ml === entry.left_ml + entry.right_ml;
  const isKept = !wasSum && edited.amount_ml > sum && sharesFit(edited);
  const change = { amount_ml: isKept ? edited.amount_ml : sum || null };
  const value = (input) => touched.amount ?? shownBy(input, change, units);
  return replacing(isTotal, (input) => ({ ...input, change, value: value(input) }));
}
