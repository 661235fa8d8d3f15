import { parseVinList, suggestVehicleDetails } from '@tiedown/domain';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import union from 'lodash/union';
import { useState } from 'react';

import { useNow } from '@/hooks/useNow';

export type VinList = ReturnType<typeof useVinList>;

/** Collects VINs from text and from the camera. `existingIdentifiers` are on the move already. */
export function useVinList(existingIdentifiers: string[]) {
  const currentYear = useNow().getFullYear();
  const [text, setText] = useState('');
  const [scannedVins, setScannedVins] = useState<string[]>([]);
  const [removedVins, setRemovedVins] = useState<string[]>([]);

  const { vins: typedVins, invalidEntries } = parseVinList(text);
  const vins = union(difference(typedVins, removedVins), scannedVins);

  return {
    text,
    invalidEntries,
    repeatedVins: intersection(vins, existingIdentifiers),
    vehicles: difference(vins, existingIdentifiers).map((identifier) => ({
      identifier,
      idKind: 'vin' as const,
      class: 'car' as const,
      ...suggestVehicleDetails(identifier, currentYear),
    })),

    changeText: (nextText: string) => {
      setText(nextText);
      // A removed VIN counts again once it is deleted from the text and entered anew.
      setRemovedVins(intersection(removedVins, parseVinList(nextText).vins));
    },
    addScannedVin: (vin: string) => setScannedVins((current) => union(current, [vin])),
    removeVin: (vin: string) => {
      setScannedVins(difference(scannedVins, [vin]));
      setRemovedVins(intersection([...removedVins, vin], typedVins));
    },
    /** Keeps only the entries that are still to be corrected. */
    clearVins: () => {
      setText(invalidEntries.join('\n'));
      setScannedVins([]);
      setRemovedVins([]);
    },
  };
}
