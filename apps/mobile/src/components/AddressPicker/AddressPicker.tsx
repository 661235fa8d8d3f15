import type { Coordinates } from '@tiedown/domain';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldButton } from '@/components/FieldFrame';
import { FullScreenModal } from '@/components/FullScreenModal';
import { SPACING } from '@/constants/theme';

import { AddressSearch } from './AddressSearch';
import {
  convertSearchResult,
  type PickedAddress,
  type PinDraft,
  toPinDraft,
} from './pickedAddress';
import { type PinEdit, PinEditor } from './PinEditor';

interface AddressPickerProps {
  label: string;
  value: PickedAddress | null;
  onChange: (picked: PickedAddress) => void;
  error?: string | null;
  isInitiallyOpen?: boolean;
  /** What the search starts with while `value` is null. */
  suggestedText?: string;
}

/** A form field that opens the address search, and from there or from its pin, the pin editor. */
export function AddressPicker({
  label,
  value,
  onChange,
  error,
  isInitiallyOpen = false,
  suggestedText = '',
}: AddressPickerProps) {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  // The modal's views: each is null if it is absent, and the pin editor covers the search.
  const [searchText, setSearchText] = useState<string | null>(suggestedText);
  const [pinDraft, setPinDraft] = useState<PinDraft | null>(null);
  const [pinEdit, setPinEdit] = useState<PinEdit | null>(null);

  function openModal(initialText: string | null, initialDraft: PinDraft | null): void {
    setSearchText(initialText);
    setPinDraft(initialDraft);
    setIsOpen(true);
  }

  function closeTopView(): void {
    if (pinDraft && searchText !== null) setPinDraft(null);
    else setIsOpen(false);
  }

  function openPinEditor(position: Coordinates | null): void {
    const address = position ? '' : (searchText ?? '');
    setPinDraft({ address, position, coordinatePrecision: 'exact' });
  }

  function saveAddress(picked: PickedAddress): void {
    setIsOpen(false);
    setPinEdit(null);
    onChange(picked);
  }

  return (
    <View>
      <FieldButton
        label={label}
        valueText={value?.address}
        icon="magnify"
        error={error}
        onPress={() => openModal(value?.address ?? suggestedText, null)}
      />
      {value && (
        <View style={styles.pinRow}>
          {value.coordinatePrecision === 'exact' ? (
            <Chip label={t('pin.exact')} tone="success" icon="map-marker-check" />
          ) : (
            <Chip label={t('pin.approximate')} tone="warning" icon="map-marker-radius" />
          )}
          <Button
            isCompact
            variant="text"
            style={styles.pinButton}
            label={t('pin.move')}
            onPress={() => openModal(null, toPinDraft(value))}
          />
        </View>
      )}
      <FullScreenModal isOpen={isOpen} onClose={closeTopView}>
        {pinDraft ? (
          <PinEditor
            draft={pinDraft}
            initialEdit={isEqual(pinEdit?.draft, pinDraft) ? pinEdit : null}
            onEdit={setPinEdit}
            onSave={saveAddress}
            onBack={closeTopView}
          />
        ) : (
          <AddressSearch
            text={searchText ?? ''}
            onChangeText={setSearchText}
            onSelect={(result) => saveAddress(convertSearchResult(result))}
            onEditPin={openPinEditor}
            onClose={closeTopView}
          />
        )}
      </FullScreenModal>
    </View>
  );
}

const styles = StyleSheet.create({
  pinRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  pinButton: { paddingHorizontal: 0 },
});
