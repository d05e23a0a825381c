import { EMAIL_CODE_LENGTH } from '@baby-log/core';
import { tidy } from './typedText.js';

/**
 * The email code's digits once `previous` is edited to `typed`. A pasted code replaces them all, and
 * so does typing on after a whole code, which is still there only because it failed.
 */
export function readEmailDigits(typed, previous, length = EMAIL_CODE_LENGTH) {
  const text = tidy(typed);
  const added = text.startsWith(previous) ? text.slice(previous.length) : text;
  const isRetyping = previous.length === length && /\d/.test(added);
  const half = `\\d{${length / 2}}`;
  const whole = new RegExp(`(?<!\\d)${half}[ -]?${half}(?!\\d)`);
  const [pasted] = whole.exec(added) ?? [isRetyping ? added : text];
  return pasted.replace(/\D/g, '').slice(0, length);
}
