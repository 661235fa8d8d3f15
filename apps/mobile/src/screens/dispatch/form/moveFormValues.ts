import type { MoveEdit } from '@tiedown/domain';
import isPlainObject from 'lodash/isPlainObject';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

/** A plan that may be half-filled. `base` is the saved plan that it began from, or null if it is new. */
export type MoveFormValues = MoveEdit & { base: MoveEdit | null };

/** A draft holds whatever was typed, so only Save validates its fields. */
export const moveDraftSchema = z.custom<MoveFormValues>(isPlainObject);

export function useMoveFormContext() {
  return useFormContext<MoveFormValues, unknown, MoveEdit>();
}
