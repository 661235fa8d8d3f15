import { StackActions, useNavigation } from '@react-navigation/native';
import { findFollowUpMove, type Move, type Vehicle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { formatMoveReference } from '@/formatting';
import { useMoves } from '@/hooks/useMoves';

/** Opens the move that hauls a vehicle which `move` left behind. Renders nothing without one. */
export function FollowUpLink({ move, vehicle }: { move: Move; vehicle: Vehicle }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const followUp = findFollowUpMove(move, vehicle, useMoves());
  if (!followUp || followUp.id === move.id) return null;

  return (
    <Banner
      isInline
      tone="primary"
      icon="flag-outline"
      message={t('followUp.booked', { reference: formatMoveReference(followUp) })}
      onPress={() => navigation.dispatch(StackActions.push('MoveReview', { moveId: followUp.id }))}
    />
  );
}
