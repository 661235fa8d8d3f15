import { screen } from '@testing-library/react-native';
import {
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildItem,
  buildLoad,
  buildReportItem,
  buildScanItem,
  buildVisitItems,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import {
  createCarrier,
  expectText,
  fillField,
  pressButton,
  pressControl,
} from '@tiedown/dev/testing/app';
import { openMoveScreen } from '@tiedown/dev/testing/app/openMoveScreen';

let dispatcher, driver, move, moveId, phone;

beforeEach(async () => {
  const carrier = await createCarrier();
  ({ dispatcher, driver } = carrier);
  move = await carrier.createMove();
  moveId = move.id;
});

async function openMoveReview() {
  phone = await openMoveScreen(dispatcher, 'MoveReview', moveId);
}

test('shows how far off-site a check-in was', async () => {
  await driver.applyItems([buildCheckInItem({ moveId, lat: 32.7967, lon: -96.797 })]);

  await openMoveReview();

  await expectText('off-site · 1.4 mi');
});

test("calls a stop's contact", async () => {
  const pickup = { ...DALLAS_PICKUP, contactName: 'Carla Jensen', contactPhone: '+12145550150' };
  await dispatcher.applyItems([buildEditItem(move, { stops: [pickup, ATLANTA_DROPOFF] })]);
  await openMoveReview();

  await pressButton('Call Carla Jensen');

  expect(phone.services.links.openedLinks).toEqual([{ app: 'dialler', phone: '+12145550150' }]);
});

test('marks the damage that is new at the drop-off', async () => {
  const dropoff = { moveId, stopId: DROPOFF_STOP_ID };
  await driver.applyItems([
    ...buildVisitItems(move, PICKUP_STOP_ID),
    buildScanItem(dropoff),
    buildReportItem({ ...dropoff, marks: [{ zone: 'hood', type: 'dent' }] }),
  ]);

  await openMoveReview();

  await expectText('Delivered · 1 new mark');
  await expectText('Dent · Hood');
});

test('says that an after-hours delivery is subject to inspection', async () => {
  await driver.applyItems([
    buildExceptionItem({
      moveId,
      stopId: DROPOFF_STOP_ID,
      type: 'customer_unavailable',
      reasonCode: 'after_hours',
    }),
  ]);

  await openMoveReview();

  await expectText('Subject to inspection · After hours');
});

test('resolves an exception with a note', async () => {
  await driver.applyItems([buildExceptionItem({ moveId })]);
  await openMoveReview();

  await pressButton('Resolve');
  await fillField('Note (optional)', 'The gate is open now');
  await pressButton('Mark resolved');

  expect((await phone.getSyncedMove()).exceptions).toMatchObject([
    { status: 'resolved', resolutionNote: 'The gate is open now' },
  ]);
});

test('lists an open exception before a resolved one', async () => {
  await driver.applyItems([
    buildExceptionItem({ moveId, description: 'First report' }),
    buildExceptionItem({ moveId, description: 'Second report' }),
  ]);
  const [{ id }] = (await dispatcher.getMove(moveId)).exceptions;
  await dispatcher.applyItems([
    buildItem('exception', 'update', { id, moveId, status: 'resolved' }),
  ]);

  await openMoveReview();

  expect((await screen.findAllByText(/^(First|Second) report$/))[0]).toHaveTextContent(
    'Second report',
  );
});

test('approves an expense', async () => {
  await driver.applyItems([buildExpenseItem({ moveId })]);
  await openMoveReview();

  await pressButton('Approve');

  expect((await phone.getSyncedMove()).expenses).toMatchObject([{ status: 'approved' }]);
});

test('rejects an expense with a reason', async () => {
  await driver.applyItems([buildExpenseItem({ moveId })]);
  await openMoveReview();

  await pressButton('Reject');
  await fillField('Reason, for the driver', 'No receipt');
  await pressButton('Reject expense');

  expect((await phone.getSyncedMove()).expenses).toMatchObject([
    { status: 'rejected', rejectionReason: 'No receipt' },
  ]);
});

test('Approve all leaves a rejected expense rejected', async () => {
  await driver.applyItems([buildExpenseItem({ moveId })]);
  await openMoveReview();
  await pressButton('Reject');
  await fillField('Reason, for the driver', 'No receipt');
  await pressButton('Reject expense');
  await driver.applyItems([buildExpenseItem({ moveId }), buildExpenseItem({ moveId })]);

  await pressButton('Approve all 2');

  const statuses = (await phone.getSyncedMove()).expenses.map(({ status }) => status);
  expect(statuses.sort()).toEqual(['approved', 'approved', 'rejected']);
});

test('shows a large load ten vehicles at a time', async () => {
  await dispatcher.applyItems([buildEditItem(move, { vehicles: buildLoad(13) })]);
  await openMoveReview();

  await pressControl('radio', '11–13');

  expect(screen.getAllByText('Awaiting pick-up')).toHaveLength(3);
});

test('names the route of each vehicle on a move with several stops', async () => {
  const stops = [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF];
  await dispatcher.applyItems([buildEditItem(move, { stops })]);

  await openMoveReview();

  await expectText('Dallas → Atlanta Awaiting pick-up');
});

test('cancels a move that has not started', async () => {
  await openMoveReview();

  await pressButton('More options');
  await pressButton('Cancel move');
  await expectText('Cancel this move?');
  await pressButton('Cancel move');

  expect((await phone.getSyncedMove()).status).toBe('cancelled');
});

test('says that an identifier was typed and not scanned', async () => {
  await driver.applyItems([buildScanItem({ moveId, inputMethod: 'manual' })]);

  await openMoveReview();

  await expectText('Typed');
});
