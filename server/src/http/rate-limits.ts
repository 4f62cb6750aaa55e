import rateLimit from '@fastify/rate-limit';

import type { Settings } from '../settings';

import { type Caller, callerOf } from './access';
import type { App } from './app';
import { Refusal } from './refusals';

/** Signed-in students count one by one, because a lecture hall shares an address. */
export async function limitRates(app: App, settings: Settings): Promise<void> {
  const perMinute: Record<Caller, number> = {
    student: settings.STUDENT_CALLS_PER_MINUTE,
    anyone: settings.ADDRESS_CALLS_PER_MINUTE,
    backOffice: settings.INSTITUTION_CALLS_PER_MINUTE,
    webCampus: settings.INSTITUTION_CALLS_PER_MINUTE,
  };
  await app.register(rateLimit, {
    timeWindow: 60_000,
    max: request => perMinute[callerOf(request.routeOptions.url)],
    keyGenerator(request) {
      const caller = callerOf(request.routeOptions.url);
      return `${caller} ${caller === 'student' ? request.signIn.studentId : request.ip}`;
    },
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max, after }) =>
      new Refusal(429, 'rate-limit', `The limit is ${max} calls a minute. Try again in ${after}.`),
  });
}
