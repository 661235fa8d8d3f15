import type { AttentionType } from '@tiedown/domain';

import type { Tone } from '@/constants/theme';

export const ATTENTION_TONES: Record<AttentionType, Tone> = {
  conflict: 'danger',
  driver_needed: 'danger',
  dropoff_needed: 'danger',
  open_exception: 'danger',
  follow_up_needed: 'warning',
  past_window: 'warning',
  email_failed: 'warning',
  expense_to_review: 'info',
  assignment_unacknowledged: 'warning',
  off_site: 'warning',
};
