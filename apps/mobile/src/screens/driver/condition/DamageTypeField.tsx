import { DAMAGE_TYPES, type DamageType } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/FilterChips';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsNarrow } from '@/constants/theme';

interface DamageTypeFieldProps {
  value: DamageType;
  onChange: (type: DamageType) => void;
}

/** One row of segments, or wrapping chips in a window that is too narrow for it. */
export function DamageTypeField(binding: DamageTypeFieldProps) {
  const { t } = useTranslation(['capture', 'common']);
  const isNarrow = useIsNarrow();

  const choiceProps = {
    ...binding,
    label: t('damage.type'),
    options: DAMAGE_TYPES.map((value) => ({ value, label: t(`common:damageType.${value}`) })),
  };

  return (
    <>
      <SectionHeader title={choiceProps.label} />
      {isNarrow ? (
        <FilterChips isWrapping {...choiceProps} />
      ) : (
        <SegmentedControl {...choiceProps} />
      )}
    </>
  );
}
