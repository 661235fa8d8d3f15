import { parseVinList, suggestVehicleDetails } from '@tiedown/domain';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import union from 'lodash/union';
import { useWatch } from 'react-hook-form';

import { useNow } from '@/hooks/useNow';

import { useMoveFormContext, type VinListInput } from '../form/moveFormValues';

const EMPTY_INPUT: VinListInput = { text: '', scannedVins: [], removedVins: [] };

export type VinList = ReturnType<typeof useVinList>;

/** Collects VINs from text and from the camera. They are form values, so the draft keeps them. */
export function useVinList() {
  const currentYear = useNow().getFullYear();
  const { control, getValues, setValue } = useMoveFormContext();
  const [moveVehicles, input] = useWatch({ control, name: ['vehicles', 'vinListInput'] });
  const { text, scannedVins, removedVins } = input ?? EMPTY_INPUT;

  const { vins: typedVins, invalidEntries } = parseVinList(text);
  const vins = union(difference(typedVins, removedVins), scannedVins);
  const existingIdentifiers = moveVehicles.map(({ identifier }) => identifier.toUpperCase());
  const newVins = difference(vins, existingIdentifiers);

  // The camera can report two barcodes between renders, so a change starts from the latest value.
  const getInput = () => getValues('vinListInput') ?? EMPTY_INPUT;
  const updateInput = (changes: Partial<VinListInput>) =>
    setValue('vinListInput', { ...getInput(), ...changes });

  return {
    text,
    invalidEntries,
    repeatedVins: intersection(vins, existingIdentifiers),
    /** How many entries are still to be added or corrected. */
    pendingCount: newVins.length + invalidEntries.length,
    vehicles: newVins.map((identifier) => ({
      identifier,
      idKind: 'vin' as const,
      class: 'car' as const,
      ...suggestVehicleDetails(identifier, currentYear),
    })),

    changeText: (nextText: string) =>
      updateInput({
        text: nextText,
        // A removed VIN counts again once it is deleted from the text and entered anew.
        removedVins: intersection(removedVins, parseVinList(nextText).vins),
      }),
    addScannedVin: (vin: string) =>
      updateInput({ scannedVins: union(getInput().scannedVins, [vin]) }),
    removeVin: (vin: string) =>
      updateInput({
        scannedVins: difference(scannedVins, [vin]),
        removedVins: intersection([...removedVins, vin], typedVins),
      }),
    /** Keeps only the entries that are still to be corrected. */
    clearVins: () => updateInput({ ...EMPTY_INPUT, text: invalidEntries.join('\n') }),
  };
}
