import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { findDistinguishingName, formatTown } from '@/formatting';

import type { MoveStop } from './useDriverMove';

/** Opens `stop`, which is the next one of a move in progress. */
export function ContinueButton({ move, stop }: MoveStop) {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const town = findDistinguishingName(move, stop) ?? formatTown(stop.address);

  return (
    <Button
      label={t(stop.status === 'arrived' ? 'move.continueAt' : 'move.continueTo', { town })}
      onPress={() => navigation.navigate('Stop', { moveId: move.id, stopId: stop.id })}
    />
  );
}
