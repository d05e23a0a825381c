import { spelling } from '@baby-log/core';

// A meal's `food` is plain text, in which commas part one food from the next.

const partsOf = (text) =>
  text
    .split(/[,，]/)
    .map((part) => part.trim())
    .filter(Boolean);
const isAmong = (parts) => (part) => parts.some((other) => spelling(other) === spelling(part));

export const namesFood = (text, food) => partsOf(food).every(isAmong(partsOf(text)));

/** `text` with a `food` added after the others, or without it if it was there. */
export function toggleFood(text, food) {
  const [typed, tapped] = [text, food].map(partsOf);
  const without = (parts, others) => parts.filter((part) => !isAmong(others)(part));
  return (
    namesFood(text, food) ? without(typed, tapped) : [...typed, ...without(tapped, typed)]
  ).join(', ');
}
