import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '#core';

export const AT = '2027-01-01T03:00:00.000Z';
export const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();
export const idsOf = (records) => records.map((record) => record.id);
export const newEmail = () => `${randomUUID()}@example.com`;

const record = (defaults) => (fields) => ({
  id: randomUUID(),
  updated_at: AT,
  ...defaults,
  ...fields,
});
export const entry = record({ type: 'feed', started_at: AT });
export const measurement = record({ measured_on: '2027-01-01', weight_kg: 5.8 });
export const baby = record({ name: '지우', birth_date: '2026-10-03', sex: 'female' });
export const entries = (count, fields) => Array.from({ length: count }, () => entry(fields));

/** The body of a reply that must have succeeded. */
export async function ok(pending) {
  const { status, body } = await pending;
  assert.ok(status < 300, `got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** A reply in short, such as `403 removed`. */
export const summarise = ({ status, body }) => [status, body?.error].join(' ').trim();

export async function refused(pending, expected) {
  const reply = await pending;
  assert.equal(summarise(reply), expected);
  return reply;
}

/** A bare HTTP client, with what it knows of its account: `token`, `user_id`, `household_id`. */
export function phone(server, identity = {}) {
  async function call(method, path, body, headers) {
    const response = await (server.fetch ?? fetch)(server.url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(self.token && { authorization: `Bearer ${self.token}` }),
        ...server.headers,
        ...self.headers,
        ...headers,
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }
  const target = () => (self.household_id ? { household_id: self.household_id } : {});
  const read = (path) => (query) =>
    call('GET', `${path}?${new URLSearchParams({ ...target(), ...query })}`);
  const memberPath = (userId) => `/households/${self.household_id}/members/${userId}`;

  const self = {
    ...identity,
    call,
    pull: read('/sync/pull'),
    wait: read('/sync/wait'),
    push: (body) => call('POST', '/sync/push', { ...target(), ...body }),
    invite: () => call('POST', `/households/${self.household_id}/invites`),
    redeem: (code, fields) => call('POST', '/invites/redeem', { code, ...fields }),
    edit: (changes) => call('PATCH', memberPath(self.user_id), changes),
    remove: (other) => call('DELETE', memberPath(other.user_id)),
    askForCode: (email, language, rest) =>
      call('POST', '/auth/email/start', { email, language, ...rest }),
    verify: (email, code, rest) => call('POST', '/auth/email/verify', { email, code, ...rest }),

    async tryEmail(email) {
      await ok(self.askForCode(email));
      return self.verify(email, await server.codeFor(email));
    },
    async signIn(email) {
      const reply = await ok(self.tryEmail(email));
      Object.assign(self, { email, token: reply.token, user_id: reply.user_id });
      return reply;
    },
    async join(owner, fields) {
      const { code } = await ok(owner.invite());
      self.household_id = (await ok(self.redeem(code, fields))).household_id;
      return code;
    },
    /** Pushes any number of entries, in as many requests as that takes. */
    async pushEntries(list) {
      for (let from = 0; from < list.length; from += LIMITS.pushRecords)
        await ok(self.push({ entries: list.slice(from, from + LIMITS.pushRecords) }));
    },

    /** Follows the cursor to the end, and returns every entry on the way. */
    async pullEntries(query) {
      const page = await ok(self.pull(query));
      if (!page.has_more) return page.entries;
      return [...page.entries, ...(await self.pullEntries({ ...query, since: page.next_since }))];
    },
    cursor: async () => (await ok(self.push({}))).changed_at,
    /** The same parent, talking to another process. */
    through: (other) => phone(other, { token: self.token, household_id: self.household_id }),
  };
  return self;
}

export async function anonymous(server) {
  const identity = { user_id: randomUUID(), secret: randomUUID() };
  const { token } = await ok(phone(server).call('POST', '/auth/anonymous', identity));
  return phone(server, { ...identity, token });
}

export async function linked(server) {
  const parent = await anonymous(server);
  await parent.signIn(newEmail());
  return parent;
}

/** A linked parent with a log of their own. */
export async function soloOwner(server, fields) {
  const owner = await linked(server);
  const body = { baby: baby(), display_name: ':mum', ...fields };
  const log = await ok(owner.call('PUT', `/households/${randomUUID()}`, body));
  return Object.assign(owner, { household_id: log.household_id, baby: log.baby });
}

/** An owner, and an anonymous partner who has joined with `code`. */
export async function family(server) {
  const [owner, partner] = [await soloOwner(server), await anonymous(server)];
  return { owner, partner, code: await partner.join(owner, { display_name: ':dad' }) };
}
