import { z } from 'zod';

/** A permanent SMTP reply to this mail's addresses or content, as nodemailer reports it. */
const smtpRejectionSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  responseCode: z.number().min(500),
});

/** Classifies an error of `sendMail`. Only `email_unavailable` is worth a retry. */
export function getEmailFailureReason(error: unknown): 'email_rejected' | 'email_unavailable' {
  return smtpRejectionSchema.safeParse(error).success ? 'email_rejected' : 'email_unavailable';
}
