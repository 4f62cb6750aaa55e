import { hash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';
import { APP_REDIRECT_URI } from '@fernleaf/contract';

import { signInSheet } from '../sign-in-sheet';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) => crypto.hash('sha256', text, 'base64'),
  };
});

const config = {
  authorizationEndpoint: 'https://id.example/auth?tenant=campus',
  clientId: 'app',
  scopes: ['openid'],
};

async function answerWith(query) {
  openAuthSessionAsync.mockImplementation(async url => ({
    type: 'success',
    url: `${APP_REDIRECT_URI}?state=${new URL(url).searchParams.get('state')}&${query}`,
  }));
  const result = await signInSheet.open(config);
  const [url, , options] = openAuthSessionAsync.mock.lastCall;
  return { result, options, asked: Object.fromEntries(new URL(url).searchParams) };
}

test('the grant holds the verifier and nonce that belong to the request', async () => {
  const {
    result: { grant },
    asked,
  } = await answerWith('code=abc');
  expect(asked).toMatchObject({
    nonce: grant.nonce,
    code_challenge: hash('sha256', grant.codeVerifier, 'base64url'),
  });
});

test('the institution is made to ask who is signing in', async () => {
  const { asked, options } = await answerWith('code=abc');
  expect([asked.prompt, options.preferEphemeralSession]).toEqual(['login', true]);
});

test("a query in the institution's endpoint is kept", async () => {
  expect((await answerWith('code=abc')).asked.tenant).toBe('campus');
});

test("a refusal comes with the institution's reason", async () => {
  const { result } = await answerWith('error=access_denied&error_description=Locked');
  expect(result).toEqual({ outcome: 'refused', reason: 'Locked' });
});

test.each(['cancel', 'dismiss', 'locked'])('a sheet that ends with %s was closed', async type => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await signInSheet.open(config)).toEqual({ outcome: 'closed' });
});

test("the router ignores the sheet's redirect", () => {
  expect(redirectSystemPath({ path: `${APP_REDIRECT_URI}?code=abc` })).toBeNull();
});
