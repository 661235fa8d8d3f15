import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

import type { MoveStop } from '../shared/useDriverMove';
import { formatVehicleNames } from './formatVehicleNames';
import { listInspections } from './listInspections';

/** Keeps the damage that the signer has just reviewed in view above the pad. */
export function ReviewSummary({ move, stop, onPress }: MoveStop & { onPress: () => void }) {
  const { t } = useTranslation('capture');
  const damaged = listInspections(move, stop).filter(({ foundMarks }) => foundMarks.length > 0);
  const markCount = sumBy(damaged, ({ foundMarks }) => foundMarks.length);
  if (markCount === 0) return null;

  return (
    <Card tone="danger" isPadded={false}>
      <ListRow
        title={t(`signature.found.${stop.kind}`, { count: markCount })}
        subtitle={formatVehicleNames(damaged.map(({ vehicle }) => vehicle))}
        trailingLabel={
          <Text variant="label" color="primary">
            {t('signature.reviewAgain')}
          </Text>
        }
        onPress={onPress}
      />
    </Card>
  );
}
