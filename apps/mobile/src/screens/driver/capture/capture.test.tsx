import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import {
  ACCORD,
  buildCapturedPhoto,
  buildCheckInItem,
  buildExpenseItem,
  buildItem,
  buildReportItem,
  buildScanItem,
  buildVisitItems,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { createDirectoryFileStore } from '@tiedown/dev/fakes/createDirectoryFileStore';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import {
  drawArrow,
  drawSignature,
  drawStroke,
  finishImageLoads,
  listImageUris,
  takePhotos,
  tapDiagram,
} from '@tiedown/dev/testing/app/capture';
import { addTeardown } from '@tiedown/dev/testing/jest/teardown';
import { createManualClock } from '@tiedown/dev/testing/phone/manualClock';
import { listDepartureBlockers } from '@tiedown/domain';

const HOOD = [80, 150];
const ROOF = [210, 150];
const LEFT_REAR_DOOR = [216, 258];
const HOOD_SCRATCH = { zone: 'hood', type: 'scratch' };
const ROOF_DENT = { zone: 'roof', type: 'dent' };
const THUMBNAIL = /^Photo taken at/;

const WITH_TWO_MARKS = {
  buildItems: (ids) => [buildReportItem({ ...ids, marks: [HOOD_SCRATCH, ROOF_DENT] })],
};

/** Checks the driver in at a stop. At the drop-off, the car was picked up with a scratched hood. */
async function startAtStop(stopId, { plan, buildItems = () => [], ...appOptions } = {}) {
  const carrier = await createCarrier();
  const move = await carrier.createMove(plan);
  const ids = { moveId: move.id, stopId, vehicleId: VEHICLE_ID };

  const pickupItems = buildVisitItems(move, PICKUP_STOP_ID).map((item) =>
    item.entity === 'condition_report'
      ? buildReportItem({
          ...item.payload,
          marks: [HOOD_SCRATCH],
          meterReading: 84211,
          meterUnit: 'mi',
        })
      : item,
  );
  await carrier.driver.applyItems([
    ...(stopId === DROPOFF_STOP_ID ? pickupItems : []),
    buildCheckInItem(ids),
    buildScanItem(ids),
    ...buildItems(ids),
  ]);

  const phone = await renderApp(carrier.driver, appOptions);

  /** Waits until the form has closed and its changes are sent, and returns the server's move. */
  async function getSavedMove() {
    await waitFor(() => expect(phone.getRoute().name).toBe('Today'));
    await waitFor(() =>
      expect(phone.getSession().store.getState().runtime.store.getState().pendingCount).toBe(0),
    );

    return carrier.dispatcher.getMove(move.id);
  }

  return {
    ...carrier,
    phone,
    ids,
    getSavedMove,
    openScreen: (name, params) => phone.navigate(name, { ...ids, ...params }),
  };
}

async function addMark(point, type) {
  await tapDiagram(point);
  await pressButton(type);
}

describe('Condition', () => {
  test('saves a mark, guided photos with their position, the odometer and the fuel level', async () => {
    const { phone, openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
    await phone.setPosition(DALLAS_PICKUP);
    await openScreen('Condition');

    await addMark(LEFT_REAR_DOOR, 'Dent');
    await takePhotos(2, 'Add photo: Front');
    await fillField('Odometer', '84,212');
    await pressControl('radio', '½');
    expectAccessibleControls();
    await pressButton('Save condition');

    const { conditionReports, photos } = await getSavedMove();
    expect(conditionReports).toMatchObject([
      {
        marks: [{ zone: 'left_rear_door', type: 'dent', x: 0.6, y: 0.86 }],
        meterReading: 84212,
        meterUnit: 'mi',
        fuelPct: 50,
      },
    ]);
    expect(photos).toMatchObject([
      { angle: 'front', lat: DALLAS_PICKUP.lat },
      { angle: 'left', lat: DALLAS_PICKUP.lat },
    ]);
  });

  test('edits a mark of a saved report', async () => {
    const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, WITH_TWO_MARKS);
    await openScreen('Condition');

    await tapDiagram(HOOD);
    await pressControl('radio', 'Severe');
    await fillField('Note', 'Down to the metal');
    await pressButton('Done');
    await pressButton('Save condition');

    expect((await getSavedMove()).conditionReports).toMatchObject([
      { marks: [{ ...HOOD_SCRATCH, severity: 'severe', note: 'Down to the metal' }, ROOF_DENT] },
    ]);
  });

  test('removes a mark of a saved report', async () => {
    const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, WITH_TWO_MARKS);
    await openScreen('Condition');

    await pressButton(/Dent · Roof/);
    await pressButton('Remove');
    await pressButton('Save condition');

    expect((await getSavedMove()).conditionReports).toMatchObject([{ marks: [HOOD_SCRATCH] }]);
  });

  test('inspects a boat from the zone list, with an hour meter', async () => {
    const boat = { ...ACCORD, class: 'boat', idKind: 'hull' };
    const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, {
      plan: { vehicles: [boat] },
    });
    await openScreen('Condition');

    await pressButton(/^Zones/);
    await pressButton('Port bow (left)');
    await pressButton('Crack');
    await fillField('Hour meter', '412.5');
    await pressButton('Save condition');

    expect((await getSavedMove()).conditionReports).toMatchObject([
      { marks: [{ zone: 'left_bow', type: 'crack' }], meterReading: 412.5, meterUnit: 'h' },
    ]);
  });

  test('tells new damage from pick-up damage at the drop-off', async () => {
    const { openScreen } = await startAtStop(DROPOFF_STOP_ID);
    await openScreen('Condition');

    await addMark(LEFT_REAR_DOOR, 'Dent');

    expect(screen.getByRole('button', { name: /Scratch · Hood/ })).toHaveTextContent(/At pick-up/);
    expect(screen.getByRole('button', { name: /Dent · Left rear door/ })).toHaveTextContent(/New/);
  });

  test('saves marks while the camera is denied', async () => {
    const { phone, openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
    await phone.setPermission('camera', 'denied');
    await openScreen('Condition');

    await addMark(HOOD, 'Scratch');
    await pressButton('Add photo: Front');
    await pressButton('Go on without photos');
    await pressButton('Save condition');

    expect((await getSavedMove()).conditionReports).toMatchObject([
      { marks: [HOOD_SCRATCH], photoIds: [] },
    ]);
  });

  test('returns from the camera to the form on going back', async () => {
    const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID);
    await openScreen('Condition');
    await pressButton('Add photo');

    await phone.goBack();

    expect(await screen.findByRole('button', { name: 'Save condition' })).toBeOnTheScreen();
  });

  test('closes the camera at the twentieth photo', async () => {
    const photos = Array.from({ length: 19 }, () => buildCapturedPhoto());
    const { openScreen } = await startAtStop(PICKUP_STOP_ID, {
      buildItems: (ids) => [
        buildReportItem({ ...ids, photos, photoIds: photos.map(({ id }) => id) }),
      ],
    });
    await openScreen('Condition');

    await pressButton('Add photo');
    await pressButton('Take photo');

    expect(await screen.findByText('20 of 20')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Add photo/)).not.toBeOnTheScreen();
  });

  test('is read-only after departure', async () => {
    const { openScreen } = await startAtStop(DROPOFF_STOP_ID);

    await openScreen('Condition', { stopId: PICKUP_STOP_ID });

    await screen.findByText('Scratch · Hood');
    expect(screen.queryByText('Save condition')).not.toBeOnTheScreen();
  });

  test('leads to a damage exception after departure', async () => {
    const { openScreen } = await startAtStop(DROPOFF_STOP_ID);
    await openScreen('Condition', { stopId: PICKUP_STOP_ID });

    await pressButton('Report exception');

    expect(await screen.findByRole('radio', { name: 'Damage' })).toBeChecked();
  });
});

describe('Drafts', () => {
  const withReport = { buildItems: (ids) => [buildReportItem(ids)] };
  const UNSAVED_WARNING = /has changes that aren’t saved/;

  test('keeps no draft of a form that was only opened', async () => {
    const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID, withReport);
    await openScreen('Condition');
    await fireEventAsync(screen.getByLabelText('Notes'), 'blur');

    await phone.restartApp();
    await openScreen('Condition');

    expect(screen.queryByText(/Draft restored/)).not.toBeOnTheScreen();
  });

  test('warns the signer of an unsaved mark until its draft is discarded', async () => {
    const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID, withReport);
    await openScreen('Condition');
    await addMark(ROOF, 'Dent');
    await phone.goBack();
    await openScreen('Signature');

    await pressButton(UNSAVED_WARNING);
    await pressButton(/Draft restored/);
    await pressButton('Discard draft');
    expect(screen.queryByText('Dent · Roof')).not.toBeOnTheScreen();
    await phone.goBack();

    await waitFor(() => expect(screen.queryByText(UNSAVED_WARNING)).not.toBeOnTheScreen());
  });

  test('says so when the draft cannot be stored', async () => {
    const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID);
    const { drafts } = phone.getSession().store.getState().runtime;
    jest.spyOn(drafts, 'saveDraft').mockRejectedValue(new Error('database or disk is full'));
    await openScreen('Condition');

    await addMark(ROOF, 'Dent');

    expect(await screen.findByText(/can’t store your latest changes/)).toBeOnTheScreen();
    expect(screen.getByText('Dent · Roof')).toBeOnTheScreen();
  });
});

describe('Photos', () => {
  test('restores the draft when the process is killed after 7 photos and 3 marks', async () => {
    const { phone, openScreen, getSavedMove, dispatcher } = await startAtStop(PICKUP_STOP_ID);
    await openScreen('Condition');
    await takePhotos(7, 'Add photo: Front');
    for (const point of [HOOD, ROOF, LEFT_REAR_DOOR]) await addMark(point, 'Dent');

    await phone.restartApp();
    await openScreen('Condition');
    await pressButton('Save condition');

    const [{ marks, photoIds }] = (await getSavedMove()).conditionReports;
    expect(marks).toHaveLength(3);
    expect(
      await Promise.all(photoIds.map((id) => dispatcher.api.get(`/files/${id}`))),
    ).toHaveLength(7);
  });

  test('displays and uploads a pending photo after the document directory changes', async () => {
    const container = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-container-'));
    addTeardown(() => fs.rm(container, { recursive: true }));
    const [oldDirectory, newDirectory] = [path.join(container, 'old'), path.join(container, 'new')];
    const { phone, openScreen, getSavedMove, dispatcher } = await startAtStop(PICKUP_STOP_ID, {
      services: { fileStore: createDirectoryFileStore(oldDirectory) },
    });
    await phone.setNetworkState('offline');
    await openScreen('Condition');
    await takePhotos();
    await pressButton('Save condition');
    await screen.findByText(/1 change waiting to sync/);

    await fs.rename(oldDirectory, newDirectory);
    phone.services.fileStore = createDirectoryFileStore(newDirectory);
    await phone.restartApp();
    await openScreen('Condition');
    const displayedContent = await fs.readFile(fileURLToPath(listImageUris()[0]));
    await phone.goBack();
    await phone.setNetworkState('online');

    const [photo] = (await getSavedMove()).photos;
    const { data } = await dispatcher.api.get(`/files/${photo.id}`, {
      responseType: 'arraybuffer',
    });
    expect(data).toEqual(displayedContent);
  });

  test.each([
    { cause: 'flattening fails', isImageLoaded: true },
    { cause: 'the image has not loaded', isImageLoaded: false },
  ])('shows the original under its annotations when $cause', async ({ isImageLoaded }) => {
    const captureView = jest.fn().mockRejectedValue(new Error('Failed to snapshot view'));
    const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, {
      services: { viewCapture: { captureView }, reportError: jest.fn() },
    });
    await openScreen('Exception', { type: 'damage' });
    await takePhotos();
    await pressButton(THUMBNAIL);
    if (isImageLoaded) await finishImageLoads();

    await drawArrow();
    await pressButton('Save exception');
    const [photo] = (await getSavedMove()).photos;
    await openScreen('PhotoViewer', { photoIds: [photo.id], index: 0 });

    expect(captureView).toHaveBeenCalledTimes(isImageLoaded ? 1 : 0);
    expect(listImageUris()).toEqual([expect.stringContaining(photo.id)]);
    expect(screen.getByTestId('arrow-annotation')).toBeOnTheScreen();
  });

  test('says "Not loaded" when the server answers with an error other than 404', async () => {
    const photo = buildCapturedPhoto();
    const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID, {
      buildItems: (ids) => [buildReportItem({ ...ids, photos: [photo], photoIds: [photo.id] })],
    });
    await openScreen('Condition');

    await phone.setNetworkState('failing');
    await finishImageLoads('failed');

    expect(await screen.findByText('Not loaded')).toBeOnTheScreen();
  });

  test('says "Uploading" until a retry finds the file', async () => {
    const clock = createManualClock();
    const photo = buildCapturedPhoto();
    const { openScreen } = await startAtStop(PICKUP_STOP_ID, {
      services: { clock },
      buildItems: (ids) => [buildReportItem({ ...ids, photos: [photo], photoIds: [photo.id] })],
    });
    await openScreen('Condition');
    await finishImageLoads('failed');
    const failedImage = screen.getByTestId('stored-image');
    expect(await screen.findByText('Uploading')).toBeOnTheScreen();

    await act(async () => clock.advanceTime(2_000));
    await finishImageLoads();

    expect(failedImage).not.toBeOnTheScreen();
    expect(screen.queryByText('Uploading')).not.toBeOnTheScreen();
  });
});

describe('Signature', () => {
  test('offers the customer no pad while a vehicle lacks its report', async () => {
    const { openScreen } = await startAtStop(DROPOFF_STOP_ID);

    await openScreen('Signature');

    expect(screen.getByText(/1 vehicle still needs its condition saved/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Signature pad')).not.toBeOnTheScreen();
  });

  test('keeps the name and the ink through a save that fails on full storage', async () => {
    const { phone, openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
    jest
      .spyOn(phone.services.fileStore, 'importFile')
      .mockRejectedValueOnce(new Error('No space left on device'));
    await openScreen('Signature');
    await fillField('Signer name', 'Dana Whitfield');
    await drawSignature();

    await pressButton('Save');
    await screen.findByText(/This phone is out of space/);
    await pressButton('Save');

    expect((await getSavedMove()).signatures).toMatchObject([
      { signerName: 'Dana Whitfield', signerRole: 'customer' },
    ]);
  });

  test('restores unsaved ink only while the reports are those that the signer saw', async () => {
    const { phone, openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
    await openScreen('Signature');
    await drawSignature();
    await phone.restartApp();
    await openScreen('Signature');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();

    await phone.goBack();
    await openScreen('Condition');
    await addMark(LEFT_REAR_DOOR, 'Dent');
    await pressButton('Save condition');
    await getSavedMove();
    await openScreen('Signature');

    expect(screen.getByText('2 new marks')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('re-renders only the pad for a stroke', async () => {
    const { openScreen } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
    await openScreen('Signature');
    await drawSignature();
    // A view receives a new props object whenever its parent renders.
    const listProps = () =>
      ['Review and sign', '1 new mark', 'Customer', 'Save'].map(
        (text) => screen.getByText(text).props,
      );
    const propsBefore = listProps();

    await drawSignature();

    expect(listProps().map((props, index) => props === propsBefore[index])).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  test('leads to "customer unavailable", whose reason replaces the signature', async () => {
    const { openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
    await openScreen('Signature');

    await pressButton('Customer unavailable');
    await pressButton('Save exception');
    await screen.findByText('Choose the reason.');
    await pressControl('radio', 'After hours');
    await pressButton('Save exception');

    const move = await getSavedMove();
    expect(move.exceptions).toMatchObject([{ reasonCode: 'after_hours' }]);
    expect(listDepartureBlockers(move, DROPOFF_STOP_ID)).toEqual([]);
  });
});

describe('Exception', () => {
  test('takes a missing vehicle off the move after a confirmation', async () => {
    const { phone, ids, getSavedMove } = await startAtStop(PICKUP_STOP_ID, {
      plan: { vehicles: [ACCORD, ODYSSEY] },
    });
    await phone.navigate('Exception', { moveId: ids.moveId });

    await pressControl('switch', 'Vehicle unavailable');
    await pressButton('Save exception');
    await screen.findByText('Choose the vehicle.');
    await pressButton(/^Vehicle/);
    await pressButton(/Odyssey/);
    await pressButton('Save exception');
    await pressButton('Report vehicle unavailable');

    expect((await getSavedMove()).vehicles).toMatchObject([
      { removalReason: null },
      { removalReason: 'unavailable' },
    ]);
  });

  test('keeps a vehicle undelivered when the customer refuses it over damage', async () => {
    const { openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, {
      buildItems: (ids) => [buildReportItem(ids)],
    });
    await openScreen('Exception', { type: 'damage' });

    await pressControl('switch', 'Delivery refused');
    await pressButton('Save exception');
    await pressButton('Report delivery refused');

    expect(await getSavedMove()).toMatchObject({
      exceptions: [{ type: 'damage', reasonCode: 'delivery_refused' }],
      vehicles: [{ deliveredAt: null }],
    });
  });

  test('stores each shape in its colour, without the one that was undone', async () => {
    const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
    const dragAcrossPhoto = () =>
      drawStroke('Photo to draw on', [
        [10, 20],
        [50, 60],
      ]);
    await openScreen('Exception', { type: 'damage' });
    await takePhotos();
    await pressButton(THUMBNAIL);

    await dragAcrossPhoto();
    await pressButton('Undo');
    await pressControl('radio', 'Yellow');
    for (const tool of ['Circle', 'Freehand', 'Text']) {
      await pressControl('radio', tool);
      await dragAcrossPhoto();
    }
    await fillField('Text on the photo', 'Dent');
    await pressButton('Finish text');
    await pressButton('Done');
    await pressButton('Save exception');

    const colour = '#FFD60A';
    const [start, end] = [
      [0.1, 0.2],
      [0.5, 0.6],
    ];
    expect((await getSavedMove()).photos[0].annotationJson.shapes).toEqual([
      { type: 'circle', colour, start, end },
      { type: 'freehand', colour, points: [start, end] },
      { type: 'text', colour, start, text: 'Dent' },
    ]);
  });
});

describe('Service record', () => {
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
});

describe('Expenses', () => {
  const withExpenses = {
    buildItems: (ids) => [
      buildExpenseItem(ids),
      buildExpenseItem({ ...ids, category: 'Tolls', amountMinor: 1250 }),
    ],
  };

  test('names the cause when an amount is refused', async () => {
    const { openScreen } = await startAtStop(PICKUP_STOP_ID);
    await openScreen('Expense');

    await fillField('Amount', '1,234');
    await pressButton('Save expense');

    expect(await screen.findByText(/could be thousands or decimals/)).toBeOnTheScreen();
  });

  test('edits a submitted expense', async () => {
    const { phone, getSavedMove } = await startAtStop(PICKUP_STOP_ID, withExpenses);
    await phone.navigate('Expenses');

    await pressButton(/^Fuel/);
    await fillField('Amount', '45,10');
    await pressButton('Save expense');
    await waitFor(() => expect(phone.getRoute().name).toBe('Expenses'));
    await phone.goBack();

    expect((await getSavedMove()).expenses).toMatchObject([
      { category: 'Fuel', amountMinor: 4510 },
      { category: 'Tolls' },
    ]);
  });

  test('deletes a submitted expense', async () => {
    const { phone, getSavedMove } = await startAtStop(PICKUP_STOP_ID, withExpenses);
    await phone.navigate('Expenses');

    await pressButton(/^Tolls/);
    await pressButton('Delete expense');
    await pressButton('Delete');
    await screen.findByText('Expense deleted');
    await phone.goBack();

    expect((await getSavedMove()).expenses).toMatchObject([{ category: 'Fuel' }]);
  });

  test('shows a rejection with its reason, leaves it out of the total and locks it', async () => {
    const { phone, ids, dispatcher } = await startAtStop(PICKUP_STOP_ID, withExpenses);
    const [{ id, moveId }] = (await dispatcher.getMove(ids.moveId)).expenses;
    await phone.navigate('Expenses');

    await dispatcher.applyItems([
      buildItem('expense', 'update', {
        id,
        moveId,
        status: 'rejected',
        rejectionReason: 'On the fuel card',
      }),
    ]);

    await screen.findByText('Leaves out 1 rejected expense');
    expect(within(screen.getByRole('summary')).getByText('12.50 USD')).toBeOnTheScreen();
    await pressButton(/Reason: On the fuel card/);
    expect(screen.getByText(/already reviewed/)).toBeOnTheScreen();
  });
});
