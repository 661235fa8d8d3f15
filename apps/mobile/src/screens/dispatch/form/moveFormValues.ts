import type { MoveEdit } from '@tiedown/domain';
import isPlainObject from 'lodash/isPlainObject';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

/** What was entered in the VIN list and is not yet added to the move. */
export interface VinListInput {
  text: string;
  scannedVins: string[];
  /** The VINs in `text` that were removed from the list. */
  removedVins: string[];
}

/** A plan that may be half-filled. */
export type MoveFormValues = MoveEdit & {
  /** The saved plan that the form began from, or null if the move is new. */
  base: MoveEdit | null;
  vinListInput?: VinListInput;
};

/** A draft holds whatever was typed, so only Save validates its fields. */
export const moveDraftSchema = z.custom<MoveFormValues>(isPlainObject);

export function useMoveFormContext() {
  return useFormContext<MoveFormValues, unknown, MoveEdit>();
}
