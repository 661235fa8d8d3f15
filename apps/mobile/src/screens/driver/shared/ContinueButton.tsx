import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { findDistinguishingName, formatTown } from '@/formatting';

import type { MoveStop } from './useDriverMove';

interface ContinueButtonProps extends MoveStop {
  /** Names the stop to screen readers only. */
  hasShortLabel?: boolean;
}

/** Opens `stop`, which is the next one of a move in progress. */
export function ContinueButton({ move, stop, hasShortLabel }: ContinueButtonProps) {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const town = findDistinguishingName(move, stop) ?? formatTown(stop.address);
  const label = t(stop.status === 'arrived' ? 'move.continueAt' : 'move.continueTo', { town });

  return (
    <Button
      label={hasShortLabel ? t('common:actions.continue') : label}
      accessibilityLabel={label}
      onPress={() => navigation.navigate('Stop', { moveId: move.id, stopId: stop.id })}
    />
  );
}
