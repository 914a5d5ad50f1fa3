import { createTransport } from 'nodemailer';
import type { Settings } from '../core/settings.js';
import type { Mailer } from './mailer.js';

const SMTP_TIMEOUT_MS = 30_000;

export function createSmtpMailer(settings: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({
        ...message,
        from: settings.mailFrom,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
