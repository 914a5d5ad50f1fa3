import { renderView } from '../core/views.js';
import type { MailContent } from './mailer.js';

/** Every field is plain text. */
interface MailTemplate {
  subject: string;
  lead?: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  action?: { label: string; url: string };
  footer: string;
}

export function renderMail(template: MailTemplate): MailContent {
  const { subject, lead, heading, paragraphs, code, action, footer } = template;
  const actionLine = action && `${action.label}: ${action.url}`;
  return {
    subject,
    text: [lead, heading, ...paragraphs, code, actionLine, footer].filter(Boolean).join('\n\n'),
    html: renderView('mail', template),
  };
}
