import { PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { fillField, pressButton, pressControl } from '@tiedown/dev/testing/app';
import { takePhotos } from '@tiedown/dev/testing/app/capture';
import { startAtStop } from '@tiedown/dev/testing/app/startAtStop';
import { createManualClock } from '@tiedown/dev/testing/phone/manualClock';

test('records when the work was confirmed, not when it was saved', async () => {
  const clock = createManualClock();
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, { services: { clock } });
  await openScreen('ServiceRecord');

  await pressControl('radio', 'Reconditioning');
  await fillField('Description', 'Buffed the hood');
  await pressControl('switch', 'Confirmed completed');
  const confirmedAt = clock.now().toISOString();
  clock.setSkew(60_000);
  await pressButton('Save service record');

  expect((await getSavedMove()).serviceRecords).toMatchObject([
    { type: 'reconditioning', description: 'Buffed the hood', confirmed: true, confirmedAt },
  ]);
});

test('saves the photos of the work', async () => {
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
  await openScreen('ServiceRecord');
  await pressControl('radio', 'Reconditioning');
  await fillField('Description', 'Buffed the hood');

  await takePhotos();
  await pressButton('Save service record');

  expect((await getSavedMove()).photos).toMatchObject([{ ownerType: 'service_record' }]);
});
