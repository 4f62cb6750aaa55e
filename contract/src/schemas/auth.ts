import { z } from 'zod';

import { StorableString } from './common';

const Credential = StorableString.min(1).max(4_096);

export const AuthConfig = z.object({
  institutionName: z.string(),
  issuer: z.string(),
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  scopes: z.array(z.string()),
  webCampusUrl: z.string(),
});
export type AuthConfig = z.infer<typeof AuthConfig>;

export const SignInGrant = z.object({
  code: Credential,
  codeVerifier: Credential,
  redirectUri: Credential,
  nonce: Credential,
});
export type SignInGrant = z.infer<typeof SignInGrant>;

export const Tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresIn: z.int().describe('Seconds until the access token expires'),
});
export type Tokens = z.infer<typeof Tokens>;

export const RefreshTokenInput = z.object({ refreshToken: Credential });

export const WebLink = z.object({ url: z.string() });
export type WebLink = z.infer<typeof WebLink>;

export const TicketInput = z.object({ ticket: Credential });

export const TicketHolder = z.object({ authId: z.string(), studentNumber: z.string() });
export type TicketHolder = z.infer<typeof TicketHolder>;
