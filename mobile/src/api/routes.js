// The requests of docs/api.md, but for those in syncRoutes.js. `expects` names a field that proves a
// reply to be the server's; a route without one answers 204. A reply that lacks the field it `needs`
// is from a server that is too old. `extraMs` lengthens the timeout.

const get = (url, params, expects) => ({ method: 'get', url, params, expects });
const post = (url, data, expects) => ({ method: 'post', url, data, expects });
const memberUrl = ({ household_id }, userId) => `/households/${household_id}/members/${userId}`;

export const routes = {
  anonymous: (user_id, secret) => post('/auth/anonymous', { user_id, secret }, 'token'),
  startEmail: (data) => post('/auth/email/start', data),
  verifyEmail: (data) => ({ ...post('/auth/email/verify', data, 'token'), needs: 'phones' }),
  signOut: () => post('/auth/sign-out', {}),
  signOutOthers: (before) => post('/auth/sign-out-others', { before }, 'ended_at'),
  repeatShutOuts: (shut_outs) => post('/auth/shut-outs', { shut_outs }),
  claimEarlierId: (user_id, secret) => post('/account/earlier-ids', { user_id, secret }),
  account: () => ({ ...get('/account', {}, 'user_id'), needs: 'phones' }),
  deleteAccount: () => ({ method: 'delete', url: '/account' }),

  widgetToken: () => post('/widget/token', {}, 'token'),

  createHousehold: ({ household_id, display_name, colour }, baby, authors) => ({
    method: 'put',
    url: `/households/${household_id}`,
    data: { baby, display_name, colour, authors },
    expects: 'members',
  }),
  deleteHousehold: ({ household_id }) => ({ method: 'delete', url: `/households/${household_id}` }),
  updateMember: (standing, data) => ({
    method: 'patch',
    url: memberUrl(standing, standing.user_id),
    data,
    expects: 'user_id',
  }),
  removeMember: (standing, userId) => ({ method: 'delete', url: memberUrl(standing, userId) }),
  createInvite: ({ household_id }) => post(`/households/${household_id}/invites`, {}, 'code'),
  invite: ({ household_id }) => get(`/households/${household_id}/invites`, {}, 'invite'),
  compare: (invite, kind, stamps) =>
    post('/invites/compare', { ...invite, [kind]: stamps }, 'changed'),
  redeem: (data) => post('/invites/redeem', data, 'household_id'),
};
