import { displayNameRule, MEMBER_COLOURS } from '@baby-log/core';
import { RuleError } from '../../db/edits.js';

/** Turns whichever of a parent's name and colour are given into a member's columns. */
export function checkProfile({ displayName, colour }) {
  const columns = {};
  if (displayName !== undefined) {
    const { data, error } = displayNameRule.safeParse(displayName);
    if (error) throw new RuleError({ error: error.issues[0].message, field: 'display_name' });
    columns.display_name = data;
  }
  if (colour !== undefined) {
    if (!MEMBER_COLOURS.includes(colour)) {
      throw new RuleError({ error: 'invalid_value', field: 'colour' });
    }
    columns.colour = colour;
  }
  return columns;
}
