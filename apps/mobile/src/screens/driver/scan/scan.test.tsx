import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  ACCORD,
  ATLANTA_DROPOFF,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  buildLoad,
  ODYSSEY,
  SECOND_DROPOFF_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import { expectAccessibleControls, fillField, pressButton } from '@tiedown/dev/testing/app';
import { openStop } from '@tiedown/dev/testing/app/openStop';

import { createFrameFilter } from './frameFilter';

const FOREIGN_VIN = '3VW2K7AJ9EM381173';

/** The prefixes and suffixes that labels and scanners put around a VIN. */
const FRAMINGS = [
  [']A0', ''],
  [']C1', ''],
  [']d1', ''],
  [']Q1', ''],
  ['', '\r'],
  ['', '\n'],
  ['', '\t'],
  ['', ',2003,HONDA,ACCORD'],
];

async function openScan(vehicles = [ACCORD, ODYSSEY]) {
  const phone = await openStop({ plan: { vehicles }, nextEntity: 'scan' });
  await phone.openCamera();

  return phone;
}

/** Submits each text as the input's whole content, with no pause between them. */
async function submitScannerTexts(texts) {
  const { onSubmitEditing } = screen.getByLabelText('Bluetooth scanner input').props;

  await act(async () => texts.forEach((text) => onSubmitEditing({ nativeEvent: { text } })));
}

/** Waits for the Condition screen that follows a match, and returns the server's scans. */
async function listSavedScans(phone) {
  await waitFor(() => expect(phone.getRoute().name).toBe('Condition'));

  return (await phone.getSyncedMove()).scans;
}

describe('the camera', () => {
  test('matches a door label with a leading I', async () => {
    const phone = await openScan();

    await phone.showBarcode('I5FNRL38488B411196');

    expect(await listSavedScans(phone)).toMatchObject([
      { vehicleId: ODYSSEY.id, rawValue: 'I5FNRL38488B411196', inputMethod: 'camera' },
    ]);
  });

  test('matches a VIN within each prefix and suffix', async () => {
    const vehicles = buildLoad(FRAMINGS.length);
    const phone = await openScan(vehicles);

    await phone.showFrames(
      vehicles.map(({ identifier }, index) => FRAMINGS[index].join(identifier)),
    );

    expect(await listSavedScans(phone)).toMatchObject(
      vehicles.map(({ id }) => ({ vehicleId: id })),
    );
  });

  test('records one scan and no mismatch from truncated, wrong, correct and correct frames', async () => {
    const phone = await openScan();

    await phone.showFrames(['1HGCM8263', '1HGCM82633A004353']);
    expect(screen.queryByText('Not on this move')).toBeNull();
    await phone.showFrames([ACCORD.identifier, ACCORD.identifier]);

    expect(await listSavedScans(phone)).toMatchObject([{ vehicleId: ACCORD.id }]);
  });

  test('reports a foreign VIN once while it stays in view', async () => {
    const phone = await openScan();
    const frozenNow = new Date();
    jest.spyOn(phone.services.clock, 'now').mockReturnValue(frozenNow);

    await phone.showFrames([FOREIGN_VIN, FOREIGN_VIN]);
    await pressButton('Scan again');
    await phone.showFrames([FOREIGN_VIN, FOREIGN_VIN]);

    expect(screen.queryByText('Not on this move')).toBeNull();
    phone.services.clock.now.mockRestore();
  });

  test('reports a foreign VIN again after it has left the view', () => {
    const isConfirmingFrame = createFrameFilter();

    const results = [0, 500, 1_000, 9_000, 9_500].map((nowMs) =>
      isConfirmingFrame(FOREIGN_VIN, nowMs),
    );

    expect(results).toEqual([false, true, false, false, true]);
  });

  test('does not match a VIN that differs in one character and passes the check digit', async () => {
    const phone = await openScan([{ ...ACCORD, identifier: 'WBANE53517CK92498' }]);

    await phone.showFrames(['WBANE53517CK924R8', 'WBANE53517CK924R8']);

    expect(await screen.findByText('Not on this move')).toBeOnTheScreen();
    expect((await phone.getSyncedMove()).scans).toEqual([]);
  });

  test("ignores a label's other barcodes", async () => {
    const phone = await openScan();

    await phone.showFrames(['NH-578', 'NH-578']);

    expect(screen.queryByText('Not on this move')).toBeNull();
  });

  test('names the stop of a vehicle that is scanned at another, and records nothing', async () => {
    const plan = {
      stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF],
      vehicles: [ACCORD, { ...ODYSSEY, dropoffStopId: SECOND_DROPOFF_STOP_ID }],
    };
    const phone = await openStop({ plan, stopId: DROPOFF_STOP_ID, nextEntity: 'scan' });
    await phone.openCamera();

    await phone.showFrames([ODYSSEY.identifier, ODYSSEY.identifier]);

    expect(await screen.findByText(/goes to Bayview Motors/)).toBeOnTheScreen();
    expect(
      (await phone.getSyncedMove()).scans.filter(({ stopId }) => stopId === DROPOFF_STOP_ID),
    ).toEqual([]);
  });

  test('has a torch', async () => {
    const { services } = await openScan();

    await pressButton('Turn torch on');

    expect(services.camera.isTorchOn()).toBe(true);
    expectAccessibleControls();
  });
});

describe('a Bluetooth scanner', () => {
  test('matches a VIN within each prefix and suffix', async () => {
    const vehicles = buildLoad(FRAMINGS.length);
    const phone = await openScan(vehicles);

    await submitScannerTexts(
      vehicles.map(({ identifier }, index) => FRAMINGS[index].join(identifier)),
    );

    expect(await listSavedScans(phone)).toMatchObject(
      vehicles.map(({ id }) => ({ vehicleId: id, inputMethod: 'scanner' })),
    );
  });

  test('scans two vehicles once each when the second read arrives before the input is cleared', async () => {
    const phone = await openScan();

    await submitScannerTexts([ACCORD.identifier, ACCORD.identifier + ODYSSEY.identifier]);

    expect(await listSavedScans(phone)).toMatchObject([
      { vehicleId: ACCORD.id },
      { vehicleId: ODYSSEY.id },
    ]);
  });

  test('matches a read whose Tab suffix moves the focus', async () => {
    const phone = await openScan();
    await pressButton('Use scanner');
    const input = screen.getByLabelText('Bluetooth scanner input');

    await fireEventAsync.changeText(input, ACCORD.identifier);
    await fireEventAsync(input, 'blur');

    expect(await listSavedScans(phone)).toMatchObject([{ vehicleId: ACCORD.id }]);
  });
});

describe('manual entry', () => {
  test('replaces a denied camera, and confirms a vehicle by its last six characters', async () => {
    const phone = await openStop({ nextEntity: 'scan' });
    await phone.setPermission('camera', 'denied');

    await pressButton('Scan next vehicle');
    await fillField('VIN or identifier', '004352');
    await pressButton(/2003 Honda Accord/);

    expect(await listSavedScans(phone)).toMatchObject([
      { vehicleId: ACCORD.id, rawValue: '004352', inputMethod: 'manual' },
    ]);
  });

  test('accepts a whole tail number that is shorter than six characters', async () => {
    const vehicles = [{ ...ACCORD, class: 'aircraft', idKind: 'tail', identifier: 'N72B' }];
    const phone = await openStop({ plan: { vehicles }, nextEntity: 'scan' });

    await pressButton('Scan next vehicle');
    await fillField('Tail number', ' n72b ');
    await pressButton('Look up');

    expect(await listSavedScans(phone)).toMatchObject([{ vehicleId: ACCORD.id }]);
  });
});
