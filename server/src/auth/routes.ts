import { AuthConfig, RefreshTokenInput, SignInGrant, Tokens } from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';
import { Refusal, unauthorized } from '../http/refusals';
import { findStudentId } from '../students/queries';

import { beginSignIn, endSignIn, renewSignIn } from './sign-ins';

export function authRoutes(app: App, { db, settings, signInService }: Context): void {
  app.get(
    '/auth/config',
    { schema: { summary: 'Where to sign in', response: { 200: AuthConfig } } },
    async () => ({
      institutionName: settings.INSTITUTION_NAME,
      ...(await signInService.describe()),
      clientId: settings.OIDC_CLIENT_ID,
      scopes: ['openid'],
      webCampusUrl: settings.WEB_CAMPUS_URL,
    })
  );

  app.post(
    '/auth/token',
    { schema: { summary: 'Sign in with a code', body: SignInGrant, response: { 200: Tokens } } },
    async ({ body }) => {
      const studentId = await findStudentId(db, await signInService.redeem(body));
      if (studentId) return beginSignIn(db, studentId);
      throw new Refusal(403, 'not-a-student', 'This account is not registered as a student.');
    }
  );

  app.post(
    '/auth/refresh',
    {
      schema: { summary: 'Renew both tokens', body: RefreshTokenInput, response: { 200: Tokens } },
    },
    async ({ body }) => {
      const tokens = await renewSignIn(db, settings.TOKEN_SECRET, body.refreshToken);
      if (!tokens) throw unauthorized('refreshToken: this sign-in has ended');
      return tokens;
    }
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End a sign-in', body: RefreshTokenInput, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await endSignIn(db, body.refreshToken);
      reply.code(204);
    }
  );
}
