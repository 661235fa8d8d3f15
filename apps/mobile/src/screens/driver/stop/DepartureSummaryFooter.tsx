import { useNavigation } from '@react-navigation/native';
import type { Move, Stop } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useHasLargeText, useIsNarrow } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ActionRow } from '../shared/ActionRow';
import { ContinueButton } from '../shared/ContinueButton';
import { NavigateButton } from '../shared/NavigateButton';
import { CheckInFooter } from './CheckInFooter';

interface DepartureSummaryFooterProps {
  move: Move;
  nextStop: Stop | undefined;
  isNextStopOnSite: boolean;
}

/** Leads on to the next stop, or back to the driver's moves. */
export function DepartureSummaryFooter({
  move,
  nextStop,
  isNextStopOnSite,
}: DepartureSummaryFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();

  function openMoveList() {
    if (role === 'driver') navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    else navigation.navigate('MyMoves', undefined, { pop: true });
  }

  if (!nextStop) return <Button label={t('actions.done')} onPress={openMoveList} />;

  return isNextStopOnSite ? (
    <CheckInFooter
      move={move}
      stop={nextStop}
      isOnSite
      onCheckedIn={() => navigation.navigate('Stop', { moveId: move.id, stopId: nextStop.id })}
    />
  ) : (
    <ActionRow
      mainButton={<ContinueButton move={move} stop={nextStop} hasShortLabel={hasLargeText} />}
    >
      <NavigateButton stop={nextStop} isIconOnly={isNarrow} />
    </ActionRow>
  );
}
