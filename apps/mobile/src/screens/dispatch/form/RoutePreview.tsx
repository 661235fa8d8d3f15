import { validateIdentifier } from '@tiedown/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { MoveStats } from '@/components/MoveStats';
import { RouteMap } from '@/components/RouteMap';
import { SectionHeader } from '@/components/SectionHeader';
import { useRoutePreview } from '@/hooks/useRoutePreview';

import { useMoveFormContext } from './moveFormValues';
import { hasAddress } from './stopPlans';

const MAP_HEIGHT = 180;

export function RoutePreview() {
  const { t } = useTranslation('moveForm');
  const { control } = useMoveFormContext();
  const [stops, vehicles] = useWatch({ control, name: ['stops', 'vehicles'] });

  // A new row is a car by default, and may yet become an aircraft that needs no road route.
  const { preview } = useRoutePreview({
    stops: stops.filter(hasAddress),
    vehicles: vehicles.filter(
      ({ identifier, idKind }) => validateIdentifier(identifier, idKind).status !== 'format_error',
    ),
  });
  if (preview.stops.length < 2) return null;

  return (
    <>
      <SectionHeader title={t('sections.route')} />
      <Card isPadded={false}>
        <RouteMap move={preview} height={MAP_HEIGHT} />
        <MoveStats move={preview} />
      </Card>
    </>
  );
}
