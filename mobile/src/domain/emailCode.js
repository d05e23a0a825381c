import { EMAIL_CODE_LENGTH } from '@baby-log/core';
import { tidy } from './typedText.js';

/**
 * The email code's digits once `previous` is edited to `typed`. A pasted code replaces them all, and
 * so does typing on after a whole code, which is still there only because it failed.
 */
export function readEmailDigits(typed, previous) {
  const text = tidy(typed);
  const added = text.startsWith(previous) ? text.slice(previous.length) : text;
  const isRetyping = previous.length === EMAIL_CODE_LENGTH && /\d/.test(added);
  const [pasted] = /(?<!\d)\d{3}[ -]?\d{3}(?!\d)/.exec(added) ?? [isRetyping ? added : text];
  return pasted.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
