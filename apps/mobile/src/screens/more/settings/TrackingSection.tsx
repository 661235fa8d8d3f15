import type { TrackingMode } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { SectionHeader } from '@/components/SectionHeader';
import { Toggle } from '@/components/Toggle';
import type { Tone } from '@/constants/theme';

import { useTrackingSetting } from './useTrackingSetting';

const MODE_TONES: Record<TrackingMode, Tone> = {
  background: 'primary',
  foreground: 'warning',
  disabled: 'neutral',
  permission_denied: 'danger',
};

export function TrackingSection() {
  const { t } = useTranslation('settings');
  const { isEnabled, mode, intervalSec, setEnabled } = useTrackingSetting();

  return (
    <>
      <SectionHeader title={t('tracking.title')} />
      <Card>
        <Toggle
          label={t('tracking.label')}
          description={t('tracking.description')}
          value={isEnabled}
          onChange={setEnabled}
        />
        {mode && (
          <Chip tone={MODE_TONES[mode]} label={t(`tracking.mode.${mode}`, { intervalSec })} />
        )}
      </Card>
      <Banner
        isInline
        tone="neutral"
        icon="battery-alert-variant-outline"
        message={t('tracking.battery')}
      />
    </>
  );
}
