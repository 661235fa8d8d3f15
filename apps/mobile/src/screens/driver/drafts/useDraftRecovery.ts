import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  type Actor,
  areConditionReportsLocked,
  canCaptureOnMove,
  findVehicle,
  type Move,
} from '@tiedown/domain';
import differenceBy from 'lodash/differenceBy';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMove } from '@/hooks/useMove';
import { useRuntime } from '@/hooks/useRuntime';

import { findInspection } from '../condition/inspection';
import type { DraftRoute } from './draftRoute';
import type { CaptureDraft } from './useCaptureDrafts';
import { useDamageExceptionDraft } from './useDamageExceptionDraft';

/** A `locked` condition report can still be sent as an exception. */
type DraftState = 'editable' | 'locked' | 'unreachable';

function getDraftState({ name, params }: DraftRoute, user: Actor, move?: Move): DraftState {
  if (!move || !canCaptureOnMove(user, move)) return 'unreachable';

  switch (name) {
    case 'Condition':
      if (!findInspection(move, params.stopId, params.vehicleId)) return 'unreachable';

      return areConditionReportsLocked(move, params.stopId) ? 'locked' : 'editable';
    case 'ServiceRecord':
      return findVehicle(move, params.vehicleId) ? 'editable' : 'unreachable';
    case 'Expense':
      return move.expenses.some(
        ({ id, status }) => id === params.expenseId && status !== 'submitted',
      )
        ? 'unreachable'
        : 'editable';
    case 'Exception':
      return 'editable';
  }
}

export function useDraftRecovery({ key, route, moveId, photos, lines }: CaptureDraft) {
  const navigation = useNavigation();
  const { drafts } = useRuntime();
  const move = useMove(moveId);
  const state = getDraftState(route, useCurrentUser(), move);
  const openAsException = useDamageExceptionDraft();

  const deleteDraft = () => drafts.deleteDraft(key);

  async function openDraft(): Promise<void> {
    if (route.name === 'Condition' && state === 'locked') {
      const unsavedPhotos = differenceBy(photos, move?.photos ?? [], 'id');
      await openAsException({
        ...route.params,
        lines,
        photos: unsavedPhotos,
        deleteSource: deleteDraft,
      });
    } else {
      navigation.dispatch(CommonActions.navigate(route.name, route.params));
    }
  }

  return { move, state, openDraft, deleteDraft };
}
