import { fillField, pressButton } from './interactions';

export async function pickAddress(label: string | RegExp, town: string): Promise<void> {
  await pressButton(label);
  await fillField('Address, town or coordinates', town);
  await pressButton(town);
}

/** Opens Create move from the Board, enters a Dallas to Atlanta order, and adds a blank vehicle. */
export async function startMoveForm(): Promise<void> {
  await pressButton('Create move');
  await fillField('Customer name', 'Lakeside Auto Group');
  await pickAddress('Pick-up address', 'Dallas, TX');
  await pickAddress('Drop-off address', 'Atlanta, GA');
  await pressButton('Add vehicle');
}
