import { TicketHolder, TicketInput, WebLink } from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import type { App } from '../http/app';

import { issueTicket, redeemTicket } from './tickets';

export function webCampusRoutes(app: App, { db, settings }: Context): void {
  app.post(
    '/auth/web-link',
    { schema: { summary: 'A single-use link into the web campus', response: { 200: WebLink } } },
    async ({ signIn }) => {
      const url = new URL(settings.WEB_CAMPUS_URL);
      url.searchParams.set('ticket', await issueTicket(db, signIn));
      return { url: url.href };
    }
  );

  app.post(
    '/web-campus/redeem',
    { schema: { summary: 'Redeem a ticket', body: TicketInput, response: { 200: TicketHolder } } },
    ({ body }) => redeemTicket(db, body.ticket)
  );
}
