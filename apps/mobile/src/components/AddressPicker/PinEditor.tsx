import { type Coordinates, formatCoordinates, parseCoordinates } from '@tiedown/domain';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField, useZodForm } from '@/components/Form';
import { Header } from '@/components/Header';
import { MapView } from '@/components/MapView';
import { Screen } from '@/components/Screen';
import { LimitedFontScale } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { SIZE, SPACING } from '@/constants/theme';
import { useStreetTiles } from '@/hooks/useStreetTiles';

import {
  convertPinForm,
  getTapPrecision,
  type PickedAddress,
  type PinDraft,
  pinFormSchema,
} from './pickedAddress';

/** The editor's fields as they were typed, and the `draft` that it started from. */
export interface PinEdit {
  draft: PinDraft;
  address: string;
  position: string;
  precision: PinDraft['coordinatePrecision'];
}

interface PinEditorProps {
  draft: PinDraft;
  /** An earlier edit of `draft` that was not saved. */
  initialEdit: PinEdit | null;
  onEdit: (edit: PinEdit) => void;
  onSave: (picked: PickedAddress) => void;
  onBack: () => void;
}

/** Sets a stop's position by tapping the map, or by typing or pasting coordinates. */
export function PinEditor({ draft, initialEdit, onEdit, onSave, onBack }: PinEditorProps) {
  const { t } = useTranslation('map');
  const { streetBounds } = useStreetTiles();
  const [precision, setPrecision] = useState(initialEdit?.precision ?? draft.coordinatePrecision);
  // The map follows typed coordinates, and stays still under a tap.
  const [mapCenter, setMapCenter] = useState(
    parseCoordinates(initialEdit?.position ?? '') ?? draft.position,
  );

  const { control, handleSubmit } = useZodForm(pinFormSchema, {
    defaultValues: {
      address: initialEdit?.address ?? draft.address,
      position: initialEdit?.position ?? (draft.position ? formatCoordinates(draft.position) : ''),
    },
  });
  const { field: positionField, fieldState } = useController({ control, name: 'position' });
  const address = useWatch({ control, name: 'address' });

  useEffect(() => {
    onEdit({ draft, address, position: positionField.value, precision });
  }, [onEdit, draft, address, positionField.value, precision]);

  function handleTypedPosition(text: string): void {
    positionField.onChange(text);
    setPrecision('exact');
    setMapCenter(parseCoordinates(text) ?? mapCenter);
  }

  function handleMapPress(position: Coordinates): void {
    Keyboard.dismiss();
    positionField.onChange(formatCoordinates(position));
    setPrecision(getTapPrecision(position, streetBounds));
  }

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={<Header title={t('pin.title')} onBack={onBack} />}
      footer={
        <Button
          label={t('pin.save')}
          onPress={handleSubmit((values) => onSave(convertPinForm(values, precision)))}
        />
      }
    >
      <ScrollView
        style={styles.form}
        contentContainerStyle={styles.fields}
        keyboardShouldPersistTaps="handled"
      >
        {/* At full scale the fields would leave a small phone no map. */}
        <LimitedFontScale>
          <FormTextField
            control={control}
            name="address"
            label={t('pin.address')}
            autoCapitalize="words"
          />
          <TextField
            label={t('pin.coordinates')}
            value={positionField.value}
            onChangeText={handleTypedPosition}
            error={fieldState.error?.message}
            hint={t(precision === 'exact' ? 'pin.coordinatesHint' : 'pin.approximateHint')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
          />
        </LimitedFontScale>
      </ScrollView>
      <MapView
        accessibilityLabel={t('pin.mapDescription')}
        pin={parseCoordinates(positionField.value)}
        fittedPoints={mapCenter ? [mapCenter] : []}
        onMapPress={handleMapPress}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 0, width: '100%', maxWidth: SIZE.readableWidth, alignSelf: 'center' },
  fields: { gap: SPACING.md, padding: SPACING.lg },
});
