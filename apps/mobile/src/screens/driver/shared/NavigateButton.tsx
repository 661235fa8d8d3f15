import type { Stop } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useStopNavigation } from '@/hooks/useStopNavigation';

/** Hands `stop` to the phone's maps app. */
export function NavigateButton({ stop, isIconOnly }: { stop: Stop; isIconOnly?: boolean }) {
  const { t } = useTranslation('driver');
  const navigateToStop = useStopNavigation();

  return (
    <Button
      variant="outline"
      icon="navigation-variant-outline"
      isIconOnly={isIconOnly}
      label={t('move.navigate')}
      onPress={() => navigateToStop(stop)}
    />
  );
}
