import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import type { Provider } from 'oidc-provider';

import { DEV_KEYS } from '../keys';
import { TEST_LOGINS } from '../sample/logins';

import { html, pageOf, sendPage } from './html';

const HOUR = 3_600;

/** The library warns that it prefers Node 22 and that it stores in memory. Both are fine here. */
function withoutWarnings<T>(start: () => Promise<T>): Promise<T> {
  const { warn } = console;
  console.warn = () => {};
  return start().finally(() => (console.warn = warn));
}

async function createProvider(issuer: string, redirectUris: string[]): Promise<Provider> {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const library = await import('oidc-provider');
  return new library.Provider(issuer, {
    clients: [
      {
        client_id: DEV_KEYS.OIDC_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        redirect_uris: redirectUris,
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    ttl: { AccessToken: HOUR, Grant: HOUR, IdToken: HOUR, Interaction: HOUR, Session: HOUR },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    interactions: { url: (_context, { uid }) => `/sign-in/${uid}` },
    // The library's own pages load hosted fonts.
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    renderError(context, { error, error_description }) {
      context.type = 'html';
      context.body = pageOf('Sign-in failed', html`<p>${error_description ?? error}</p>`);
    },
  });
}

const LOGIN_PAGE = html`
  ${TEST_LOGINS.map(
    ({ authId, displayName, hint }) =>
      html`<form method="post">
        <button name="login" value="${authId}">${displayName}</button>${hint}
      </form>`
  )}
  <form method="post">
    <label>Any other account <input name="login" required /></label>
    <button>Sign in</button>
  </form>
  <form method="post"><button name="login" value="">Cancel</button></form>
`;

export async function addSignInService(
  app: FastifyInstance,
  issuer: string,
  redirectUris: string[]
): Promise<void> {
  const provider = await withoutWarnings(() => createProvider(issuer, redirectUris));
  const handle = provider.callback();

  // In a hook, because the provider reads request bodies itself.
  app.addHook('onRequest', async ({ raw, url }, reply) => {
    if (!url.startsWith('/oidc/')) return;
    reply.hijack();
    await handle(
      Object.assign(raw, { originalUrl: url, url: url.slice('/oidc'.length) }),
      reply.raw
    );
  });

  app.get('/sign-in/:uid', (_request, reply) => sendPage(reply, 'Who are you?', LOGIN_PAGE));

  app.post<{ Body: { login: string } }>('/sign-in/:uid', async ({ raw, body }, reply) => {
    const accountId = body.login;
    const grant = new provider.Grant({ accountId, clientId: DEV_KEYS.OIDC_CLIENT_ID });
    grant.addOIDCScope('openid');
    const result = accountId
      ? { login: { accountId }, consent: { grantId: await grant.save() } }
      : { error: 'access_denied', error_description: 'The sign-in was cancelled.' };
    return reply.redirect(await provider.interactionResult(raw, reply.raw, result), 303);
  });
}
