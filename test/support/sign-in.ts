import { hash, randomUUID } from 'node:crypto';

import { APP_REDIRECT_URI } from '@fernleaf/contract';

/** Walks through the institution's sign-in pages as a browser would. Resolves as the sheet does. */
export async function authorize(config, login) {
  const codeVerifier = `${randomUUID()}${randomUUID()}`;
  const nonce = randomUUID();
  const query = new URLSearchParams({
    client_id: config.clientId,
    redirect_uri: APP_REDIRECT_URI,
    response_type: 'code',
    scope: config.scopes.join(' '),
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
    nonce,
  });

  const cookies = [];
  let url = `${config.authorizationEndpoint}?${query}`;
  while (!url.startsWith(APP_REDIRECT_URI)) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: cookies.join('; '), 'content-type': 'application/x-www-form-urlencoded' },
      ...(url.includes('/sign-in/') && {
        method: 'POST',
        body: `login=${encodeURIComponent(login)}`,
      }),
    });
    const page = await response.text();
    if (!response.headers.has('location')) throw new Error(`Sign-in stopped at: ${page}`);
    cookies.push(...response.headers.getSetCookie().map(cookie => cookie.split(';')[0]));
    url = new URL(response.headers.get('location'), url).href;
  }

  const answer = new URL(url).searchParams;
  if (answer.has('error')) return { outcome: 'refused', reason: answer.get('error_description') };
  return {
    outcome: 'granted',
    grant: { code: answer.get('code'), codeVerifier, redirectUri: APP_REDIRECT_URI, nonce },
  };
}
