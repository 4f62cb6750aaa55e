import type { AuthConfig, SignInGrant, Tokens, WebLink } from '@fernleaf/contract';

import type { Api } from './http';
import type { Resource } from './resource';

export const authConfig: Resource<AuthConfig> = { path: '/auth/config' };

export async function fetchAuthConfig(http: Api): Promise<AuthConfig> {
  return (await http<AuthConfig>({ method: 'GET', path: authConfig.path })).data;
}

export async function redeemGrant(http: Api, grant: SignInGrant): Promise<Tokens> {
  return (await http<Tokens>({ method: 'POST', path: '/auth/token', body: grant })).data;
}

export async function renewTokens(http: Api, refreshToken: string): Promise<Tokens> {
  return (await http<Tokens>({ method: 'POST', path: '/auth/refresh', body: { refreshToken } }))
    .data;
}

export async function endSignIn(http: Api, refreshToken: string): Promise<void> {
  await http({ method: 'POST', path: '/auth/logout', body: { refreshToken } });
}

export async function fetchWebLink(api: Api): Promise<string> {
  return (await api<WebLink>({ method: 'POST', path: '/auth/web-link', body: {} })).data.url;
}
