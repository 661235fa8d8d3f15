import { findStop } from '@tiedown/domain';
import { useState } from 'react';

import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

import { SignatureEditor } from './SignatureEditor';

export function SignatureScreen({ route, navigation }: ScreenProps<'Signature'>) {
  const { moveId, stopId } = route.params;
  const move = useMove(moveId);
  const [signerRole, setSignerRole] = useState(route.params.signerRole ?? 'customer');

  const stop = move && findStop(move, stopId);
  if (!stop) return <MissingMoveScreen />;

  // Each role has its own form, so that one person's ink is never saved under the other's name.
  return (
    <SignatureEditor
      key={signerRole}
      move={move}
      stop={stop}
      signerRole={signerRole}
      onRoleChange={setSignerRole}
      onCustomerUnavailable={() =>
        navigation.replace('Exception', { moveId, stopId, type: 'customer_unavailable' })
      }
    />
  );
}
