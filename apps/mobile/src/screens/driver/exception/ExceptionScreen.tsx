import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

import { getDraftKey } from '../drafts/draftRoute';
import { ExceptionEditor } from './ExceptionEditor';

export function ExceptionScreen({ route }: ScreenProps<'Exception'>) {
  const move = useMove(route.params.moveId);
  if (!move) return <MissingMoveScreen />;

  const currentStop = move.stops.find(({ status }) => status === 'arrived');
  const { stopId = currentStop?.id ?? null } = route.params;
  const prefill = { ...route.params, stopId };
  // Each prefill has its own draft, so that one report never takes over the photos of another.
  const draftKey = getDraftKey({ name: 'Exception', params: prefill });

  return <ExceptionEditor key={draftKey} move={move} prefill={prefill} draftKey={draftKey} />;
}
