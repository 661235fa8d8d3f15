import { useRoute } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useIsNarrow, useIsTablet } from '@/constants/theme';
import { useSupportCall } from '@/hooks/useSupportCall';

import { ActionRow } from '../shared/ActionRow';
import { ContinueButton } from '../shared/ContinueButton';
import { NavigateButton } from '../shared/NavigateButton';
import type { MoveStop } from '../shared/useDriverMove';
import { StartMoveButton } from './StartMoveButton';

/** The actions of an open move, whose next stop is `stop`. */
export function MoveFooter({ move, stop }: MoveStop) {
  const supportCall = useSupportCall();
  const isNarrow = useIsNarrow();
  const isTablet = useIsTablet();
  const hasTabBar = useRoute().name === 'ActiveMove';
  // On a small phone or above the tab bar, two rows would leave no room for the stops.
  const isIconOnly = !isTablet && (isNarrow || hasTabBar);
  const isOneRow = isIconOnly || isTablet;

  const navigateButton = <NavigateButton stop={stop} isIconOnly={isIconOnly} />;
  const supportButton = supportCall && (
    <Button variant="outline" isIconOnly={isIconOnly} {...supportCall} />
  );
  const mainButton =
    move.status === 'assigned' ? (
      <StartMoveButton move={move} stop={stop} />
    ) : (
      <ContinueButton move={move} stop={stop} hasShortLabel={isNarrow} />
    );

  // The main button keeps its position in the tree, so that a resize does not close its sheet.
  return (
    <>
      {!isOneRow && (
        <ButtonRow>
          {navigateButton}
          {supportButton}
        </ButtonRow>
      )}
      <ActionRow mainButton={mainButton}>
        {isOneRow && navigateButton}
        {isOneRow && supportButton}
      </ActionRow>
    </>
  );
}
