// The requests of docs/api.md. `expects` names a field that proves a reply to be the server's; a
// route without one answers 204. `extraMs` lengthens the timeout.

const LONG_POLL_MS = 25_000;
const UPLOAD_MS_A_RECORD = 60;

const get = (url, params, expects) => ({ method: 'get', url, params, expects });
const post = (url, data, expects) => ({ method: 'post', url, data, expects });
const memberUrl = ({ household_id }, userId) => `/households/${household_id}/members/${userId}`;
const position = ({ household_id, cursor, seen }) => ({ household_id, since: cursor, seen });

export const routes = {
  anonymous: (user_id, secret) => post('/auth/anonymous', { user_id, secret }, 'token'),
  startEmail: (email, language) => post('/auth/email/start', { email, language }),
  verifyEmail: (data) => post('/auth/email/verify', data, 'token'),
  signOut: () => post('/auth/sign-out', {}),
  account: () => get('/account', {}, 'user_id'),
  deleteAccount: () => ({ method: 'delete', url: '/account' }),

  createHousehold: ({ household_id, display_name, colour }, baby) => ({
    method: 'put',
    url: `/households/${household_id}`,
    data: { baby, display_name, colour },
    expects: 'members',
  }),
  updateMember: (standing, data) => ({
    method: 'patch',
    url: memberUrl(standing, standing.user_id),
    data,
    expects: 'user_id',
  }),
  removeMember: (standing, userId) => ({ method: 'delete', url: memberUrl(standing, userId) }),
  createInvite: ({ household_id }) => post(`/households/${household_id}/invites`, {}, 'code'),
  redeem: (data) => post('/invites/redeem', data, 'household_id'),

  push: ({ household_id, seen }, kind, records) => ({
    ...post('/sync/push', { household_id, seen: seen ?? undefined, [kind]: records }, 'changed_at'),
    extraMs: records.length * UPLOAD_MS_A_RECORD,
  }),
  pull: (from, options) => get('/sync/pull', { ...position(from), ...options }, 'next_since'),
  wait: (from) => ({
    ...get('/sync/wait', { ...position(from), count: 1 }, 'next_since'),
    extraMs: LONG_POLL_MS,
  }),
};
