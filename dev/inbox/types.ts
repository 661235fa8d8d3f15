export interface InboxMessage {
  id: number;
  channel: 'email' | 'sms';
  /** The email address or the phone number. */
  to: string;
  subject: string | null;
  text: string;
  html: string | null;
  attachments: { fileName: string; contentType: string; base64: string }[];
  receivedAt: string;
}

export type ReceivedMessage = Omit<InboxMessage, 'id' | 'receivedAt'>;
