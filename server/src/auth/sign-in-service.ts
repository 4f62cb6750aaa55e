import type { SignInGrant } from '@fernleaf/contract';
import * as oidc from 'openid-client';

import { codeOf } from '../error-code';
import { invalid, Refusal, unavailable } from '../http/refusals';
import type { Settings } from '../settings';

/** The institution's OpenID Connect provider. */
export interface SignInService {
  describe(): Promise<{ issuer: string; authorizationEndpoint: string }>;
  /** Resolves with the account's subject. */
  redeem(grant: SignInGrant): Promise<string>;
}

interface Options {
  redirectUris: string[];
  execute?: oidc.DiscoveryRequestOptions['execute'];
}

const TIMEOUT_SECONDS = 8;

const WRONG_ID_TOKEN = [
  'OAUTH_JWT_CLAIM_COMPARISON_FAILED',
  'OAUTH_JWT_TIMESTAMP_CHECK_FAILED',
  'OAUTH_INVALID_RESPONSE',
];

/** The operator's fault, not the student's. */
const WRONG_CLIENT = ['invalid_client', 'unauthorized_client'];

function isRefusal(error: unknown): boolean {
  if (error instanceof oidc.ResponseBodyError)
    return error.status < 500 && !WRONG_CLIENT.includes(error.error);
  return WRONG_ID_TOKEN.includes(codeOf(error) ?? '');
}

export function createSignInService(
  settings: Pick<Settings, 'OIDC_ISSUER' | 'OIDC_CLIENT_ID' | 'OIDC_CLIENT_SECRET'>,
  { redirectUris, execute }: Options
): SignInService {
  let discovered: oidc.Configuration | undefined;

  // On first use, so that the server starts and serves signed-in students while the service is down.
  async function discover(): Promise<oidc.Configuration> {
    const secret = settings.OIDC_CLIENT_SECRET;
    try {
      discovered ??= await oidc.discovery(
        new URL(settings.OIDC_ISSUER),
        settings.OIDC_CLIENT_ID,
        undefined,
        secret ? oidc.ClientSecretBasic(secret) : oidc.None(),
        { execute, timeout: TIMEOUT_SECONDS }
      );
      return discovered;
    } catch (error) {
      throw unavailable('sign-in service', error);
    }
  }

  return {
    async describe() {
      const { issuer, authorization_endpoint = '' } = (await discover()).serverMetadata();
      return { issuer, authorizationEndpoint: authorization_endpoint };
    },

    async redeem({ code, codeVerifier, redirectUri, nonce }) {
      if (!redirectUris.includes(redirectUri)) throw invalid('redirectUri', "is not the app's");
      const config = await discover();
      const callback = new URL(redirectUri);
      callback.search = new URLSearchParams({
        code,
        iss: config.serverMetadata().issuer,
      }).toString();
      try {
        const tokens = await oidc.authorizationCodeGrant(config, callback, {
          pkceCodeVerifier: codeVerifier,
          expectedNonce: nonce,
        });
        // An expected nonce makes the library insist on an ID token.
        return tokens.claims()!.sub;
      } catch (error) {
        const cause = error instanceof oidc.ResponseBodyError ? new Error(error.error) : error;
        if (!isRefusal(error)) throw unavailable('sign-in service', cause);
        throw new Refusal(401, 'sign-in-refused', 'code: the sign-in service did not accept it');
      }
    },
  };
}
