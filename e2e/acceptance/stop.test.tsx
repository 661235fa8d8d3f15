import { screen } from '@testing-library/react-native';
import { DROPOFF_STOP_ID, ODYSSEY } from '@tiedown/dev/builders';
import { fillField, pressButton, swipeButton } from '@tiedown/dev/testing/app';
import { drawSignature } from '@tiedown/dev/testing/app/capture';
import { openStop } from '@tiedown/dev/testing/app/openStop';

test('4. Mismatch scan: a VIN that is not on the move leads to an exception', async () => {
  const phone = await openStop({ nextEntity: 'scan' });
  await phone.openCamera();

  await phone.showFrames([ODYSSEY.identifier, ODYSSEY.identifier]);
  expect(await screen.findByText('Not on this move')).toBeOnTheScreen();

  await pressButton('Report exception');
  expect(await screen.findByRole('radio', { name: 'Vehicle mismatch' })).toBeChecked();
});

test('5. Depart gate: Depart is disabled until the condition report is saved', async () => {
  await openStop({ nextEntity: 'condition_report' });
  expect(await screen.findByRole('button', { name: 'Depart' })).toBeDisabled();

  await pressButton('Record condition');
  await pressButton('Save condition');

  await screen.findByText('Swipe to depart');
  expect(await screen.findByRole('button', { name: 'Depart' })).toBeEnabled();
});

test('6. Signature rule: a drop-off completes only with a drawn signature', async () => {
  const phone = await openStop({ stopId: DROPOFF_STOP_ID, nextEntity: 'signature' });
  await pressButton('Get customer signature');
  await fillField('Signer name', 'Dana Whitfield');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await drawSignature();
  await pressButton('Save');
  await swipeButton('Depart');

  expect(await screen.findByText('Move completed')).toBeOnTheScreen();
  expect((await phone.getSyncedMove()).status).toBe('completed');
});
