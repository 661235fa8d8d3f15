export interface Mail {
  /** One email address. */
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
  /** Lets mail clients discard the duplicate when a retried job sends a mail twice. */
  messageId?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}
