import { isolateText } from '@upwell/contract';
import type { MailContent } from '../mail/mailer.js';
import { renderMail } from '../mail/render-mail.js';

/** Holds nothing about the recipient, so the asker's copy equals everyone else's. */
export interface MailedQuestion {
  title: string;
  details: string;
  anonymous: boolean;
  authorLabel: string;
  organizationName: string;
  closesAt: Date | null;
}

const closingTimeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'UTC',
});

function formatFooter({ organizationName }: MailedQuestion): string {
  return `You are invited to this question at ${isolateText(organizationName)}. To stop these emails, open Profile in Upwell.`;
}

export function renderInvitationMail(question: MailedQuestion, url: string): MailContent {
  const { title, details, anonymous, authorLabel, closesAt } = question;
  const terms = anonymous
    ? 'This question is anonymous: no names are shown, not even to admins.'
    : 'Answers and comments show your name. Votes are secret.';
  const deadline = closesAt ? ` It closes on ${closingTimeFormat.format(closesAt)} UTC.` : '';
  return renderMail({
    subject: `New question: ${title}`,
    lead: `${anonymous ? 'A colleague' : isolateText(authorLabel)} would like your answer`,
    heading: title,
    paragraphs: [details, terms + deadline].filter(Boolean),
    action: { label: 'Open the question', url },
    footer: formatFooter(question),
  });
}

export function renderClosingMail(question: MailedQuestion, url: string): MailContent {
  return renderMail({
    subject: `Question closed: ${question.title}`,
    lead: 'The results are in',
    heading: question.title,
    paragraphs: ['This question has closed. See which answers rose to the top.'],
    action: { label: 'Open the question', url },
    footer: formatFooter(question),
  });
}
