// Two drivers work one move, mostly offline, while a dispatcher edits and reassigns it.
import {
  type Actor,
  findDryRunStop,
  listConflictAuthorIds,
  listVehiclesNeedingDropoff,
  type Move,
  type MoveEdit,
  type MoveOutboxItem,
  redactMove,
  RejectionError,
  toMoveEdit,
} from '@tiedown/domain';

import {
  acceptConflict,
  applyEdit,
  applyItems,
  buildDepartureItem,
  buildLoad,
  buildMove,
  dismissConflicts,
  DISPATCHER,
  DRIVER,
  NOW,
  OTHER_DRIVER,
} from '../../builders';
import { buildNextItem, buildVehicleException } from './driverItems';
import { addDropoff, type PickOption, PLAN_EDITS } from './planEdits';

const STEP_COUNTS = [15, 30, 60];

interface Phone {
  driver: Actor;
  move: Move;
  outbox: MoveOutboxItem[];
}

interface Race {
  serverMove: Move;
  phones: Phone[];
  elapsedSec: number;
  pickOption: PickOption;
}

function advanceTime(race: Race): string {
  race.elapsedSec += 1;

  return new Date(Date.parse(NOW) + race.elapsedSec * 1000).toISOString();
}

/** Returns false if the driver has nothing to capture. */
function captureItem(race: Race, phone: Phone, buildItem = buildNextItem): boolean {
  const now = advanceTime(race);

  const item = phone.move.driverId === phone.driver.id && buildItem(phone.move, now);
  if (!item) return false;

  phone.move = applyItems(phone.move, [item], phone.driver);
  phone.outbox.push(item);
  return true;
}

function reportVehicle(race: Race, phone: Phone): void {
  captureItem(race, phone, (move, now) => buildVehicleException(move, now, race.pickOption));
}

function syncPhone(race: Race, phone: Phone): void {
  race.serverMove = applyItems(race.serverMove, phone.outbox.splice(0), phone.driver);
  phone.move = redactMove(race.serverMove, phone.driver);
}

function tryEdit(race: Race, changes: Partial<MoveEdit>): void {
  try {
    race.serverMove = applyEdit(race.serverMove, changes);
  } catch (error) {
    if (!(error instanceof RejectionError)) throw error;
  }
}

function editPlan(race: Race): void {
  const plan = toMoveEdit(race.serverMove);

  if (plan.vehicles.length > 0) tryEdit(race, race.pickOption(PLAN_EDITS)(plan, race.pickOption));
}

function assignMove(race: Race, phone: Phone): void {
  tryEdit(race, { driverId: phone.driver.id });

  if (race.pickOption([true, false])) syncPhone(race, phone);
}

/** Removes every vehicle if the reducer allows it, and closes an empty move as a dry run. */
function closeAsDryRun(race: Race): void {
  tryEdit(race, { vehicles: [] });

  const stop = findDryRunStop(race.serverMove);
  if (!stop) return;

  const departure = buildDepartureItem({ stopId: stop.id, at: advanceTime(race) });
  race.serverMove = applyItems(race.serverMove, [departure], DISPATCHER);
}

function reviewConflict(race: Race, { driver }: Phone): void {
  const { serverMove, pickOption } = race;
  if (!serverMove.assigneeIds.includes(driver.id)) return;

  const decision = pickOption(['dismiss', 'accept', 'return']);
  race.serverMove =
    decision === 'dismiss'
      ? dismissConflicts(serverMove)
      : acceptConflict(serverMove, { authorId: driver.id, returnToAuthor: decision === 'return' });
}

/** A step that is listed several times is picked more often. */
const STEPS: ((race: Race, phone: Phone) => unknown)[] = [
  ...Array.from({ length: 20 }, () => captureItem),
  ...Array.from({ length: 5 }, () => editPlan),
  ...Array.from({ length: 2 }, () => [syncPhone, assignMove, reviewConflict]).flat(),
  reportVehicle,
  closeAsDryRun,
];

function finishStops(race: Race): void {
  for (const phone of race.phones) {
    do syncPhone(race, phone);
    while (captureItem(race, phone));
  }
}

/** Everyone reconnects, and does what the app asks of them. */
function finishMove(race: Race): void {
  for (const phone of race.phones) syncPhone(race, phone);

  for (const authorId of listConflictAuthorIds(race.serverMove)) {
    race.serverMove = acceptConflict(race.serverMove, { authorId });
  }
  finishStops(race);

  for (const vehicle of listVehiclesNeedingDropoff(race.serverMove)) {
    race.serverMove = applyEdit(race.serverMove, addDropoff(toMoveEdit(race.serverMove), vehicle));
  }
  finishStops(race);
}

/**
 * Returns the server's move after random steps and the work that remains.
 *
 * @throws {RejectionError} If the server refuses something that a driver captured.
 */
export function runRace(pickOption: PickOption): Move {
  const move = buildMove({ vehicles: buildLoad(2) });
  const phones = [DRIVER, OTHER_DRIVER].map((driver): Phone => ({ driver, move, outbox: [] }));
  const race = { serverMove: move, phones, elapsedSec: 0, pickOption };

  for (let stepCount = pickOption(STEP_COUNTS); stepCount > 0; stepCount -= 1) {
    pickOption(STEPS)(race, pickOption(phones));
  }
  finishMove(race);

  return race.serverMove;
}
