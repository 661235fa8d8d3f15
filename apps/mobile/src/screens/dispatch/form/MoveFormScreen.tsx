import { useState } from 'react';

import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { useChanges } from '@/hooks/useChanges';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

import { MoveForm } from './MoveForm';
import { MoveFormSkeleton } from './MoveFormSkeleton';

/** Create move and Edit move. */
export function MoveFormScreen({ route: { params = {} } }: ScreenProps<'MoveForm'>) {
  const { failedChanges } = useChanges();
  // Kept from the first render, because saving discards the change while the screen is still open.
  const [failedChange] = useState(() =>
    failedChanges.find(({ item }) => item.id === params.failedItemId),
  );

  const moveId = params.moveId ?? failedChange?.basePlan?.id;
  const move = useMove(moveId);
  const original = useMove(params.duplicateOfMoveId ?? params.followUpOfMoveId);
  if (moveId && !move) return <MissingMoveScreen skeleton={<MoveFormSkeleton />} />;

  return <MoveForm params={params} move={move} original={original} failedChange={failedChange} />;
}
