import {
  canSaveWithoutVehicles,
  type MoveEdit,
  moveEditSchema,
  nonEmptyMoveEditSchema,
  rebaseMoveEdit,
  toMoveEdit,
} from '@tiedown/domain';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/Toast';
import { useChanges } from '@/hooks/useChanges';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useMemberName } from '@/hooks/useMemberName';
import { useMoves } from '@/hooks/useMoves';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useSubmit } from '@/hooks/useSubmit';

import { type ChangeLine, describeChanges } from './describeChanges';
import { buildInitialValues, type MoveFormSource } from './initialValues';
import { locateFirstError } from './locateFirstError';
import { moveDraftSchema } from './moveFormValues';
import { hasAddress } from './stopPlans';
import type { ScrollRequest } from './useFormScroll';

export function useMoveForm(source: MoveFormSource) {
  const { params, move, failedChange } = source;
  const { t } = useTranslation('moveForm');
  const { submit, createId } = useSubmit();
  const { discardChange } = useChanges();
  const handleSaveError = useSaveErrorHandler();
  const getMemberName = useMemberName();
  const moves = useMoves();
  const [initialValues] = useState(() => buildInitialValues(source, moves, createId));
  const [changeLines, setChangeLines] = useState<ChangeLine[]>([]);
  const redirectStop = params.isRedirect
    ? initialValues.stops.find((stop) => !hasAddress(stop))
    : null;
  const [request, setRequest] = useState<ScrollRequest | null>(
    redirectStop ? { targetId: redirectStop.id } : null,
  );

  const { form, draftStatus, saveForm } = useDraftForm({
    draftKey: `move:${JSON.stringify(params)}`,
    draftSchema: moveDraftSchema,
    schema: move && canSaveWithoutVehicles(move) ? moveEditSchema : nonEmptyMoveEditSchema,
    initialValues,
    scrollToError(errors, values) {
      // A field that already has the focus would not scroll into view.
      Keyboard.dismiss();
      setRequest(locateFirstError(errors, values));
    },
    async saveRecord(plan: MoveEdit, options) {
      await submit('move', move ? 'update' : 'create', plan, options);
      if (failedChange) await discardChange(failedChange).catch(handleSaveError);
      showToast(t('saved'), 'success');
    },
  });

  /** Merges what happened to the move since the form's base. Returns true if it showed a change. */
  function mergeChanges(): boolean {
    const { base, vinListInput, ...edit } = form.getValues();
    if (!move || !base) return false;

    const merged = rebaseMoveEdit(move, base, edit);
    const lines = describeChanges({ move, base, edit, merged, getMemberName });
    if (lines.length > 0 || !isEqual(base, toMoveEdit(move))) {
      form.reset({ ...merged, base: toMoveEdit(move), vinListInput });
      setChangeLines(lines);
    }

    return lines.length > 0;
  }

  // A restored draft or a refused edit may be out of date from the start.
  const mergeInitialChanges = useEffectEvent(mergeChanges);
  useEffect(() => void mergeInitialChanges(), []);

  async function saveMove() {
    if (mergeChanges()) return;

    await saveForm();
  }

  return {
    formScroll: { request, setRequest },
    form,
    draftStatus,
    saveMove,
    changeLines,
    dismissChanges: () => setChangeLines([]),
  };
}
