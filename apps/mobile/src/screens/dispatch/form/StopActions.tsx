import type { StopPlan } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { formatStopTitle } from '@/formatting';

import { RemoveButton } from './RemoveButton';

export interface StopActionsProps {
  stop: StopPlan;
  index: number;
  isRemovable: boolean;
  canMoveTo: (index: number) => boolean;
  onMoveTo: (index: number) => void;
  onRemove: () => void;
}

export function StopActions({
  stop,
  index,
  isRemovable,
  canMoveTo,
  onMoveTo,
  onRemove,
}: StopActionsProps) {
  const { t } = useTranslation('moveForm');
  const position = index + 1;

  return (
    <>
      <IconButton
        icon="arrow-up"
        color="textSecondary"
        label={t('stops.moveUp', { position })}
        isDisabled={!canMoveTo(index - 1)}
        onPress={() => onMoveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="textSecondary"
        label={t('stops.moveDown', { position })}
        isDisabled={!canMoveTo(index + 1)}
        onPress={() => onMoveTo(index + 1)}
      />
      {isRemovable && (
        <RemoveButton
          label={t('stops.remove', { position })}
          name={formatStopTitle(stop)}
          onRemove={onRemove}
        />
      )}
    </>
  );
}
