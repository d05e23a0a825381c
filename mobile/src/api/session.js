import { allowing, ApiError } from './errors.js';
import { routes } from './routes.js';

const TOKENS = 'tokens';
const DEVICE_SECRET = 'device-secret';
const RETIRED = 'retired-tokens';

const refusedKey = (userId) => `${userId} refused`;

/**
 * Signs requests for a phone, given its `standing`: its `user_id`, and its `email` once it has one.
 *
 * The keychain and the database cannot commit together, so tokens are kept by user id. The database
 * alone says who the phone is, and a crash between the two never pairs a log with the wrong account.
 */
export function createSession({ send, secrets, randomSecret }) {
  let tokens;
  const readTokens = async () => (tokens ??= JSON.parse((await secrets.get(TOKENS)) ?? '{}'));
  const tokenOf = async ({ user_id }) => (await readTokens())[user_id];

  /** Keeps an account's token, or forgets it when there is none. A `refused` one is kept apart. */
  async function keepToken({ user_id, token, refused }) {
    const updated = { ...(await readTokens()), [user_id]: token, [refusedKey(user_id)]: refused };
    await secrets.set(TOKENS, JSON.stringify(updated));
    tokens = updated;
  }

  async function deviceSecret() {
    const stored = await secrets.get(DEVICE_SECRET);
    if (stored) return stored;
    const secret = await randomSecret();
    await secrets.set(DEVICE_SECRET, secret);
    return secret;
  }

  /** Registers this phone's id, or signs in to it again. Gives no token if the secret is refused. */
  async function signInWithSecret({ user_id }, signal) {
    const request = routes.anonymous(user_id, await deviceSecret());
    const reply = await send(request, { signal }).catch(allowing('unauthorized'));
    if (reply) await keepToken(reply);
    return reply?.token;
  }

  /**
   * Sends a request as this phone. Fails with `signed_out` when only an email can sign it in. A token
   * that was refused is still tried, since a gateway can pass for the server and then be put right.
   */
  async function call(standing, request, signal) {
    const { user_id } = standing;
    const { [user_id]: good, [refusedKey(user_id)]: refused } = await readTokens();
    if (good ?? refused) {
      try {
        const reply = await send(request, { token: good ?? refused, signal });
        if (!good) await keepToken({ user_id, token: refused });
        return reply;
      } catch (error) {
        if (error.code !== 'unauthorized') throw error;
        if (good) await keepToken({ user_id, refused: good });
      }
    }
    const token = !standing.email && (await signInWithSecret(standing, signal));
    if (!token) throw new ApiError('signed_out');
    return send(request, { token, signal });
  }

  const readRetired = async () => JSON.parse((await secrets.get(RETIRED)) ?? '[]');

  /** Takes an account's token out of use. It is kept only for `endRetired`. */
  async function retireToken({ user_id }) {
    const token = await tokenOf({ user_id });
    if (!token) return;
    await secrets.set(RETIRED, JSON.stringify([...(await readRetired()), token]));
    await keepToken({ user_id });
  }

  /** Has the server end the retired tokens, and forgets them once it has. */
  async function endRetired() {
    for (const token of await readRetired())
      await send(routes.signOut(), { token }).catch(allowing('unauthorized', 'account_deleted'));
    await secrets.remove(RETIRED);
  }

  async function forgetSignIn() {
    tokens = undefined;
    await secrets.remove(TOKENS);
    await secrets.remove(DEVICE_SECRET);
  }

  async function forgetAll() {
    await forgetSignIn();
    await secrets.remove(RETIRED);
  }

  return {
    send,
    call,
    tokenOf,
    keepToken,
    deviceSecret,
    signInWithSecret,
    retireToken,
    endRetired,
    forgetSignIn,
    forgetAll,
  };
}
