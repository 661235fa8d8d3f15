import { z } from 'zod';

export const REJECTION_CODES = [
  'invalid_payload',
  'forbidden',
  'move_not_found',
  'record_not_found',
  'duplicate_id',
  'driver_unavailable',
  'driver_required',
  'recipient_unavailable',
  'revision_conflict',
  'move_closed',
  'move_not_empty',
  'cancel_not_allowed',
  'stop_locked',
  'vehicle_locked',
  'report_locked',
  'expense_reviewed',
  'expense_changed',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export const rejectionSchema = z.object({ code: z.enum(REJECTION_CODES), message: z.string() });
export type Rejection = z.infer<typeof rejectionSchema>;

/** Thrown for an outbox item that cannot be applied. The app translates `code`. */
export class RejectionError extends Error {
  override readonly name = 'RejectionError';
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.code = code;
  }
}
