import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import type { Readable } from 'node:stream';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { type ReceivedMail, serveMailboxPage } from './mailbox-page.js';

const MAX_MAIL_COUNT = 1000;

interface MailboxOptions {
  /** Of the web page. SMTP always takes a free loopback port. */
  host?: string;
  port?: number;
}

export interface Mailbox {
  /** For the server's `SMTP_URL`. */
  smtpUrl: string;
  webUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

async function parseMail(stream: Readable, session: SMTPServerSession): Promise<ReceivedMail> {
  const { subject = '', text = '', html } = await simpleParser(stream);
  const to = session.envelope.rcptTo.map(recipient => recipient.address).join(', ');
  return { id: randomUUID(), to, subject, text, html: html || '', receivedAt: new Date() };
}

async function listenOnPort(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts an SMTP server that delivers nothing, and a web page that shows what it has received. */
export async function startMailbox({
  host = '127.0.0.1',
  port = 0,
}: MailboxOptions = {}): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMail(stream, session).then(mail => {
        mails.unshift(mail);
        mails.splice(MAX_MAIL_COUNT);
        callback();
      }, callback);
    },
  });
  // A sender that is stopped mid-message resets its connection, which must not end this process.
  smtpServer.on('error', error => console.warn(`Mailbox SMTP error: ${error.message}`));
  const webServer = createServer((request, response) => serveMailboxPage(mails, request, response));

  return {
    smtpUrl: `smtp://127.0.0.1:${await listenOnPort(smtpServer.server, 0, '127.0.0.1')}`,
    webUrl: `http://localhost:${await listenOnPort(webServer, port, host)}`,
    mails,
    async close() {
      webServer.close().closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
