export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface MailMessage extends MailContent {
  /** Exactly one address, so that no message reveals who else received it. */
  to: string;
}

export abstract class Mailer {
  /** Call it from a job in the `mail` pool, which retries it. */
  abstract sendMail(message: MailMessage): Promise<void>;
}
