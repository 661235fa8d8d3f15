import type { DeliveryFailureReason } from '@tiedown/domain';

const RETRYABLE_REASONS: DeliveryFailureReason[] = ['sms_unavailable', 'email_unavailable'];

/** An SMS or email that was not accepted. The sender sees `reason`, and the log has `message`. */
export class DeliveryError extends Error {
  override readonly name = 'DeliveryError';
  readonly reason: DeliveryFailureReason;
  readonly isRetryable: boolean;

  constructor(reason: DeliveryFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
    this.isRetryable = RETRYABLE_REASONS.includes(reason);
  }
}
