import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { formatMoveTitle } from '@/formatting';

import { useMoveGroups } from '../shared/useMoveGroups';

/** Opens the current or next move of an administrator who drives, and who has no Today tab. */
export function OwnMoveBanner() {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const { inProgress, assigned } = useMoveGroups();
  const move = inProgress[0] ?? assigned[0];
  if (!move) return null;

  return (
    <Banner
      tone="primary"
      icon="steering"
      message={t('today.ownMove', { move: formatMoveTitle(move) })}
      onPress={() => navigation.navigate('MoveDetail', { moveId: move.id })}
    />
  );
}
