import { isRefusal } from './api-error';
import { renewTokens } from './auth.service';
import type { Api, Call } from './http';
import type { Keychain, SignIn } from './keychain.service';

/** A token is renewed this long before it expires, which saves a refused round trip. */
const EXPIRY_MARGIN_MS = 30_000;

export interface Credentials {
  /** Calls the server as the student. */
  api: Api;
  /** A token that should be good. Name one that was refused to get another. */
  accessToken(refused?: string): Promise<string>;
}

interface Options {
  http: Api;
  keychain: Keychain;
  signal: AbortSignal;
  /** The server has refused the refresh token. Nothing else ends a sign-in. */
  onEnded(): void;
}

export function withToken(call: Call, token: string): Call {
  return { ...call, headers: { ...call.headers, Authorization: `Bearer ${token}` } };
}

export function createCredentials(
  first: SignIn,
  { http, keychain, signal, onEnded }: Options
): Credentials {
  const untilClosed: Api = call => http({ ...call, signal });
  let signIn = first;
  let renewal: Promise<string> | null = null;

  async function renew(): Promise<string> {
    const tokens = await renewTokens(untilClosed, signIn.refreshToken).catch(error => {
      if (isRefusal(error, 401) && error.code) onEnded();
      throw error;
    });
    const renewed = { ...signIn, ...tokens, issuedAt: Date.now() };
    // Stored before it is used, because using it is what retires the stored one.
    if (!signal.aborted) await keychain.save(renewed);
    signIn = renewed;
    return signIn.accessToken;
  }

  async function accessToken(refused?: string): Promise<string> {
    const isFresh = Date.now() < signIn.issuedAt + signIn.expiresIn * 1_000 - EXPIRY_MARGIN_MS;
    if (isFresh && signIn.accessToken !== refused) return signIn.accessToken;
    renewal ??= renew().finally(() => (renewal = null));
    return renewal;
  }

  const api: Api = async call => {
    const token = await accessToken();
    try {
      return await untilClosed(withToken(call, token));
    } catch (error) {
      if (!isRefusal(error, 401)) throw error;
      return untilClosed(withToken(call, await accessToken(token)));
    }
  };

  return { api, accessToken };
}
