import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

import { MoveReview } from './MoveReview';
import { ReviewSkeleton } from './ReviewSkeleton';

export function MoveReviewScreen({ route }: ScreenProps<'MoveReview'>) {
  const move = useMove(route.params.moveId);

  return move ? (
    <MoveReview key={move.id} move={move} />
  ) : (
    <MissingMoveScreen skeleton={<ReviewSkeleton />} />
  );
}
