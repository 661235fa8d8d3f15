import type { MoveSummary } from '@tiedown/domain';
import type { ReactNode } from 'react';

import type { ProgressTexts } from './describeProgress';

/** What a row shows, of a move on the phone or of an older one that a search found. */
export interface RowContent extends ProgressTexts {
  move: MoveSummary;
  driverName: string | null;
  attentionChips?: ReactNode;
}
