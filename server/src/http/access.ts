import type { FastifyRequest } from 'fastify';

import { isSameSecret } from '../auth/secrets';
import type { SignIn } from '../auth/sign-ins';
import type { Context } from '../context';

import type { App } from './app';
import { unauthorized } from './refusals';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route whose caller is a student. */
    signIn: SignIn;
  }
}

export type Caller = 'anyone' | 'student' | 'backOffice' | 'webCampus';

/** Those that guard anything take their proof from the body, the URL or the first message. */
const OPEN_ROUTES = new Set([
  '/health',
  '/openapi.json',
  '/auth/config',
  '/auth/token',
  '/auth/refresh',
  '/auth/logout',
  '/files/:objectKey',
  '/live',
]);

/** A new route needs a student's token unless its path says otherwise. */
export function callerOf(route: string | undefined): Caller {
  if (route === undefined || OPEN_ROUTES.has(route)) return 'anyone';
  if (route.startsWith('/back-office/')) return 'backOffice';
  if (route.startsWith('/web-campus/')) return 'webCampus';
  return 'student';
}

function bearerOf(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1] ?? '';
}

export function guardRoutes(app: App, { findSignIn, settings }: Context): void {
  const keys = { backOffice: settings.BACK_OFFICE_KEY, webCampus: settings.WEB_CAMPUS_KEY };

  app.decorateRequest('signIn');
  app.addHook('onRequest', async request => {
    const caller = callerOf(request.routeOptions.url);
    if (caller === 'student') {
      const signIn = await findSignIn(bearerOf(request));
      if (!signIn) throw unauthorized('The access token is missing, wrong or expired.');
      request.signIn = signIn;
    } else if (caller !== 'anyone' && !isSameSecret(bearerOf(request), keys[caller])) {
      throw unauthorized('The key is missing or wrong.');
    }
  });
}
