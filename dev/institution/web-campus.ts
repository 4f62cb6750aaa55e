import { randomUUID } from 'node:crypto';

import { TicketHolder } from '@fernleaf/contract/schemas';
import * as cookie from 'cookie';
import type { FastifyInstance } from 'fastify';

import { DEV_KEYS } from '../keys';

import { html, sendPage } from './html';

async function redeem(serverUrl: string, ticket: string): Promise<TicketHolder | null> {
  const response = await fetch(`${serverUrl}/web-campus/redeem`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${DEV_KEYS.WEB_CAMPUS_KEY}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ ticket }),
  });
  return response.ok ? TicketHolder.parse(await response.json()) : null;
}

export function addWebCampus(app: FastifyInstance, serverUrl: () => string): void {
  const sessions = new Map<string, TicketHolder>();

  app.get<{ Querystring: { ticket?: string } }>('/campus/login', async ({ query }, reply) => {
    const holder = query.ticket && (await redeem(serverUrl(), query.ticket));
    if (!holder) {
      return sendPage(
        reply,
        'Log in to the web campus',
        html`<p>You are not logged in. A real campus would ask for your password here.</p>`
      );
    }
    const session = randomUUID();
    sessions.set(session, holder);
    reply.header(
      'set-cookie',
      cookie.serialize('campus', session, { httpOnly: true, path: '/campus' })
    );
    return reply.redirect('/campus');
  });

  app.get('/campus', ({ headers }, reply) => {
    const holder = sessions.get(cookie.parse(headers.cookie ?? '').campus ?? '');
    if (!holder) return reply.redirect('/campus/login');
    return sendPage(
      reply,
      'Web campus',
      html`<p>Logged in with student number ${holder.studentNumber}.</p>
        <section><a href="/campus/exams">Exam dates</a></section>
        <section><a href="https://example.org/">A site outside the campus</a></section>`
    );
  });

  app.get('/campus/exams', (_request, reply) =>
    sendPage(
      reply,
      'Exam dates',
      html`<p>Online exams are held on the first Saturday of each month.</p>`
    )
  );
}
