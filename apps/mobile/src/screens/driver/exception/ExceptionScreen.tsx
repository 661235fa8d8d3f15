import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

import { ExceptionEditor } from './ExceptionEditor';

export function ExceptionScreen({ route }: ScreenProps<'Exception'>) {
  const move = useMove(route.params.moveId);

  return move ? <ExceptionEditor move={move} prefill={route.params} /> : <MissingMoveScreen />;
}
