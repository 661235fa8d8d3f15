import { DAMAGE_SEVERITIES, type DamageSeverity } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';

interface SeverityFieldProps {
  value: DamageSeverity | null;
  /** Receives null when the selected severity is tapped again. */
  onChange: (severity: DamageSeverity | null) => void;
}

export function SeverityField({ value, onChange }: SeverityFieldProps) {
  const { t } = useTranslation(['capture', 'common']);

  return (
    <>
      <SectionHeader title={t('damage.severity')} detail={t('optional')} />
      <SegmentedControl
        label={t('damage.severity')}
        options={DAMAGE_SEVERITIES.map((severity) => ({
          value: severity,
          label: t(`common:damageSeverity.${severity}`),
        }))}
        value={value}
        onChange={(severity) => onChange(severity === value ? null : severity)}
      />
    </>
  );
}
