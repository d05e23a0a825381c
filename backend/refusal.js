const CODES_BY_STATUS = {
  400: ['invalid_request', 'email_invalid', 'code_wrong', 'code_expired'],
  401: ['unauthorized'],
  403: [
    'email_required',
    'removed',
    'left',
    'household_deleted',
    'moved',
    'not_member',
    'owner_only',
    'self_only',
    'owner_cannot_leave',
  ],
  404: ['unknown_household', 'code_not_valid', 'not_found'],
  409: [
    'reset',
    'household_full',
    'own_code',
    'has_partner',
    'colour_taken',
    'different_logs',
    'owners_email',
    'long_code_needed',
  ],
  413: ['body_too_large', 'too_many_records', 'log_full'],
  429: ['too_many_tries'],
  502: ['mail_failed'],
};

export const REFUSAL_STATUS = Object.fromEntries(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) =>
    codes.map((code) => [code, Number(status)]),
  ),
);

/** A "no" that the app turns into words. Thrown inside a transaction, it undoes the work. */
export class Refusal extends Error {
  constructor(code, details) {
    super(code);
    this.status = REFUSAL_STATUS[code];
    this.body = { error: code, ...details };
  }
}

/** A 401 like any other, to a client that does not look for the reason. */
export const deletedAccount = () => new Refusal('unauthorized', { reason: 'account_deleted' });
