import {
  type DamageMark,
  findMarkIndexAt,
  getOutline,
  listNewMarks,
  locateZone,
  MAX_MARK_COUNT,
  type VehicleClass,
} from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { DamageList } from '@/components/DamageList';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { formatZone } from '@/formatting';

import { DiagramPanel } from './DiagramPanel';
import { type MarkLocation, NewMarkSheet } from './NewMarkSheet';

interface DamageFieldProps {
  vehicleClass: VehicleClass;
  marks: DamageMark[];
  /** Set at a drop-off, where marks that it lacks stand out. */
  pickupMarks?: DamageMark[];
  onAdd: (mark: DamageMark) => void;
  onEdit: (index: number) => void;
}

/** A mark takes two taps: its zone, on the diagram or in the list, and its type. */
export function DamageField({ vehicleClass, marks, pickupMarks, onAdd, onEdit }: DamageFieldProps) {
  const { t } = useTranslation('capture');
  const [location, setLocation] = useState<MarkLocation>();
  const [isZoneListOpen, setIsZoneListOpen] = useState(false);
  const newMarks = pickupMarks && listNewMarks(pickupMarks, marks);

  function startMark(markLocation: MarkLocation) {
    setIsZoneListOpen(false);

    if (marks.length < MAX_MARK_COUNT) setLocation(markLocation);
    else showToast(t('damage.limit', { limit: MAX_MARK_COUNT }), 'error');
  }

  return (
    <>
      <DiagramPanel
        vehicleClass={vehicleClass}
        marks={marks}
        newMarks={newMarks}
        hint={t('damage.addHint')}
        action={
          <Button
            variant="text"
            isCompact
            icon="format-list-bulleted"
            label={t('damage.zones')}
            accessibilityLabel={t('damage.chooseZone')}
            onPress={() => setIsZoneListOpen(true)}
          />
        }
        onTap={(tap) => {
          const markIndex = findMarkIndexAt(vehicleClass, marks, tap);

          if (markIndex >= 0) onEdit(markIndex);
          else startMark(locateZone(vehicleClass, tap));
        }}
      />
      {marks.length > 0 && <DamageList marks={marks} newMarks={newMarks} onMarkPress={onEdit} />}

      <BottomSheet
        isOpen={isZoneListOpen}
        onClose={() => setIsZoneListOpen(false)}
        title={t('damage.zoneQuestion')}
        isPadded={false}
      >
        {getOutline(vehicleClass).zones.map(({ id }) => (
          <ListRow
            key={id}
            title={formatZone(id)}
            hasChevron
            onPress={() => startMark({ zone: id, x: null, y: null })}
          />
        ))}
      </BottomSheet>
      {location && (
        <NewMarkSheet location={location} onAdd={onAdd} onClose={() => setLocation(undefined)} />
      )}
    </>
  );
}
