import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import type { ScreenProps } from '@/navigation/routes';

import { useDriverMove } from '../shared/useDriverMove';
import { MoveOverview } from './MoveOverview';
import { useMarkAssignmentSeen } from './useMarkAssignmentSeen';

export function MoveDetailScreen({ route }: ScreenProps<'MoveDetail'>) {
  const move = useDriverMove(route.params.moveId);
  useMarkAssignmentSeen(route.params.moveId);

  return move ? <MoveOverview move={move} /> : <MissingMoveScreen />;
}
