import { AuthRequest, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import { APP_REDIRECT_URI } from '@fernleaf/contract';

import type { SignInSheet } from '../sign-in-sheet';

export function createSignInSheet(redirectUri: string): SignInSheet {
  return {
    async open({ authorizationEndpoint, clientId, scopes }) {
      // The library appends its own `?`, so a query in the endpoint has to go as extra parameters.
      const { origin, pathname, searchParams } = new URL(authorizationEndpoint);
      const nonce = randomUUID();
      const request = new AuthRequest({
        clientId,
        scopes,
        redirectUri,
        // With the ephemeral session below, this keeps the last student's cookie from signing in.
        prompt: Prompt.Login,
        extraParams: { ...Object.fromEntries(searchParams), nonce },
      });
      const result = await request.promptAsync(
        { authorizationEndpoint: origin + pathname },
        { preferEphemeralSession: true }
      );

      if (result.type === 'error')
        return { outcome: 'refused', reason: result.params.error_description ?? '' };
      const { codeVerifier } = request;
      if (result.type !== 'success' || !result.params.code || !codeVerifier)
        return { outcome: 'closed' };
      return {
        outcome: 'granted',
        grant: { code: result.params.code, codeVerifier, redirectUri, nonce },
      };
    },
  };
}

export const signInSheet = createSignInSheet(APP_REDIRECT_URI);
