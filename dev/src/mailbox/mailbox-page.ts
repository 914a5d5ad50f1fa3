import type { MailMessage } from '@upwell/server';
import { Eta } from 'eta';
import type { IncomingMessage, ServerResponse } from 'node:http';

export interface ReceivedMail extends MailMessage {
  id: string;
  receivedAt: Date;
}

const eta = new Eta({ views: import.meta.dirname });

/** Lists the mails whose recipient contains the query's `to`, and shows the one with its `id`. */
export function serveMailboxPage(
  allMails: ReceivedMail[],
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const query = new URLSearchParams(request.url?.split('?')[1]);
  const recipient = query.get('to')?.trim().toLowerCase() ?? '';
  const mails = allMails.filter(mail => mail.to.includes(recipient));
  const selectedMail = mails.find(mail => mail.id === query.get('id')) ?? mails[0];
  response
    .writeHead(200, { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' })
    .end(eta.render('mailbox', { recipient, mails, selectedMail }));
}
