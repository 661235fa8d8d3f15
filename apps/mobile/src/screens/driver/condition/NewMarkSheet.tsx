import {
  DAMAGE_TYPES,
  type DamageMark,
  type DamageSeverity,
  type DamageType,
} from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Icon, type IconName } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';
import { formatZone } from '@/formatting';

import { SeverityField } from './SeverityField';

const DAMAGE_ICONS: Record<DamageType, IconName> = {
  scratch: 'texture',
  dent: 'circle-double',
  crack: 'flash-outline',
  missing: 'puzzle-remove-outline',
  other: 'dots-horizontal',
};

export type MarkLocation = Pick<DamageMark, 'zone' | 'x' | 'y'>;

interface NewMarkSheetProps {
  location: MarkLocation;
  onAdd: (mark: DamageMark) => void;
  onClose: () => void;
}

/** Choosing the type adds the mark and closes the sheet. */
export function NewMarkSheet({ location, onAdd, onClose }: NewMarkSheetProps) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);
  const [severity, setSeverity] = useState<DamageSeverity | null>(null);

  function addMark(type: DamageType) {
    onClose();
    onAdd({ ...location, type, severity, note: '' });
  }

  return (
    <BottomSheet isOpen onClose={onClose} title={formatZone(location.zone)}>
      <SeverityField value={severity} onChange={setSeverity} />
      <SectionHeader title={t('damage.type')} />
      <View style={styles.types}>
        {DAMAGE_TYPES.map((type) => (
          <Touchable
            key={type}
            aria-label={t(`common:damageType.${type}`)}
            onPress={() => addMark(type)}
            style={styles.type}
          >
            <Icon name={DAMAGE_ICONS[type]} size={28} color="primary" />
            <Text variant="bodyStrong" color="primary">
              {t(`common:damageType.${type}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    types: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    type: {
      flexGrow: 1,
      minWidth: '30%',
      alignItems: 'center',
      gap: SPACING.xs,
      padding: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: palette.primaryContainer,
    },
  });
