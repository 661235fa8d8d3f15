import { DROPOFF_STOP_ID } from '@tiedown/dev/builders';
import type { Carrier } from '@tiedown/dev/testing/browser';
import type { CreatedCustomerLink } from '@tiedown/domain';

export async function createDropoffLink({ dispatcher }: Carrier, moveId: string) {
  const path = `/moves/${moveId}/stops/${DROPOFF_STOP_ID}/links`;

  return (await dispatcher.api.post<CreatedCustomerLink>(path, {})).data;
}
