import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useSupportCall } from '@/hooks/useSupportCall';

import { ContinueButton } from '../shared/ContinueButton';
import { NavigateButton } from '../shared/NavigateButton';
import type { MoveStop } from '../shared/useDriverMove';
import { StartMoveButton } from './StartMoveButton';

/** The actions of an open move, whose next stop is `stop`. */
export function MoveFooter({ move, stop }: MoveStop) {
  const supportCall = useSupportCall();

  return (
    <>
      <ButtonRow>
        <NavigateButton stop={stop} />
        {supportCall && <Button variant="outline" {...supportCall} />}
      </ButtonRow>
      {move.status === 'assigned' ? (
        <StartMoveButton move={move} stop={stop} />
      ) : (
        <ContinueButton move={move} stop={stop} />
      )}
    </>
  );
}
