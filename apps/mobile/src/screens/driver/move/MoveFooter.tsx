import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { SPACING, useIsNarrow } from '@/constants/theme';
import { useSupportCall } from '@/hooks/useSupportCall';

import { ContinueButton } from '../shared/ContinueButton';
import { NavigateButton } from '../shared/NavigateButton';
import type { MoveStop } from '../shared/useDriverMove';
import { StartMoveButton } from './StartMoveButton';

/** The actions of an open move, whose next stop is `stop`. */
export function MoveFooter({ move, stop }: MoveStop) {
  const supportCall = useSupportCall();
  const isNarrow = useIsNarrow();

  const navigateButton = <NavigateButton stop={stop} isIconOnly={isNarrow} />;
  const supportButton = supportCall && (
    <Button variant="outline" isIconOnly={isNarrow} {...supportCall} />
  );
  const MainButton = move.status === 'assigned' ? StartMoveButton : ContinueButton;

  // Two rows above the tab bar would leave a small phone no room for the stops.
  return isNarrow ? (
    <View style={styles.row}>
      {navigateButton}
      {supportButton}
      <View style={styles.mainButton}>
        <MainButton move={move} stop={stop} />
      </View>
    </View>
  ) : (
    <>
      <ButtonRow>
        {navigateButton}
        {supportButton}
      </ButtonRow>
      <MainButton move={move} stop={stop} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
