import { allowInsecureRequests } from 'openid-client';

import { createSignInService } from '../server/src/auth/sign-in-service';
import type { App } from '../server/src/http/app';
import { createParts, type Parts } from '../server/src/parts';
import { createServer } from '../server/src/server';
import { readSettings, type Settings } from '../server/src/settings';

import { INSTITUTION_NAME } from './institution/html';
import { DEV_KEYS } from './keys';
import { openToPreview, redirectUris } from './preview-access';

/** The environment of a server that works with the stand-in institution. */
export function devEnvironment(institutionUrl: string): Record<string, string> {
  return {
    ...DEV_KEYS,
    INSTITUTION_NAME,
    CAMPUS_TIME_ZONE: 'Europe/Berlin',
    OIDC_ISSUER: `${institutionUrl}/oidc`,
    WEB_CAMPUS_URL: `${institutionUrl}/campus/login`,
    PUSH_RELAY_URL: `${institutionUrl}/relay`,
  };
}

/** As `readSettings`, except that the sign-in service may use plain http. */
export function readDevSettings({ OIDC_ISSUER = '', ...others }: Record<string, string>): Settings {
  return {
    ...readSettings({ ...others, OIDC_ISSUER: OIDC_ISSUER.replace('http:', 'https:') }),
    OIDC_ISSUER,
  };
}

export function createDevServer(
  settings: Settings,
  previewPort: number | undefined,
  parts: Partial<Parts> = {}
): Promise<App> {
  const signInService = createSignInService(settings, {
    redirectUris: redirectUris(previewPort),
    execute: [allowInsecureRequests],
  });
  async function extend(app: App): Promise<void> {
    await openToPreview(app, previewPort);
    await parts.extend?.(app);
  }
  return createServer(settings, { ...createParts(settings), signInService, ...parts, extend });
}
