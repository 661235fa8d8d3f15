import type { ImportAddress } from '@tiedown/domain';

import type { PickedAddress } from '@/components/AddressPicker';

export function toImportAddress({
  contactName,
  contactPhone,
  contactEmail,
  ...address
}: PickedAddress): ImportAddress {
  return { name: null, ...address };
}
