import { z } from 'zod';
import { LIMITS } from './limits.js';
import { nameText, normalise } from './text.js';

/** No 0, O, 1, I or L: they look alike. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 6;
export const INVITE_KEY_LENGTH = 20;
export const EMAIL_CODE_LENGTH = 6;
export const LONG_EMAIL_CODE_LENGTH = 10;

/** A link also carries the invite's key, if it has one: a secret that is too long to guess. */
export const inviteLink = (serverUrl, { code, key }) =>
  `${serverUrl}/join/${code}${key ? `?key=${key}` : ''}`;

export const LANGUAGES = ['en', 'ko'];

/** Names only: each theme gives them their values. */
export const MEMBER_COLOURS = ['rose', 'ocean', 'forest', 'amber', 'violet', 'slate'];

/** Stored in place of a typed name, so that each phone shows it in its own language. */
export const NAME_PRESETS = { mum: ':mum', dad: ':dad' };

export const displayNameRule = nameText(LIMITS.displayNameCharacters);

// A copied address can carry invisible marks, and a phone's keyboard adds a space after a dot or @.
export const emailRule = z
  .string()
  .max(320, { error: 'email_invalid', abort: true })
  .overwrite((text) =>
    normalise(text, 'NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/([.@]) +/g, '$1')
      .trim()
      .toLowerCase(),
  )
  .regex(z.regexes.email, 'email_invalid');

/** How many shut-outs a phone keeps, to bring to a server that has been restored. */
export const MOST_SHUT_OUTS = 20;
