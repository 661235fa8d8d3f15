import { runRace } from '@tiedown/dev/testing/races/runRace';
import { expect, test } from 'vitest';

import { findVehicle, listActiveVehicles } from '../moves/itinerary';
import { createRandom } from '../stopOrder/random';

const RACE_COUNT = Number(process.env.RACE_COUNT ?? 200);

const movesBySeed = Array.from({ length: RACE_COUNT }, (_, seed) => {
  // The generator's first numbers are alike for seeds that are close.
  const getRandom = createRandom((seed + 1) * 7_919);

  return runRace((options) => options[Math.floor(getRandom() * options.length)]);
});

function listFailingSeeds(isValid) {
  return movesBySeed.flatMap((move, seed) => (isValid(move) ? [] : seed));
}

function isLinkedTo(move, record, identifier) {
  return record.isConflict || findVehicle(move, record.vehicleId).identifier === identifier;
}

test('a move can be completed after any race', () => {
  expect(listFailingSeeds((move) => move.status === 'completed')).toEqual([]);
});

test('no race lists a vehicle twice', () => {
  const seeds = listFailingSeeds((move) => {
    const identifiers = listActiveVehicles(move).map((vehicle) => vehicle.identifier);

    return new Set(identifiers).size === identifiers.length;
  });

  expect(seeds).toEqual([]);
});

test('no race puts a scan under another vehicle', () => {
  const seeds = listFailingSeeds((move) =>
    move.scans.every((scan) => isLinkedTo(move, scan, scan.rawValue)),
  );

  expect(seeds).toEqual([]);
});

test('no race puts a report under another vehicle', () => {
  const seeds = listFailingSeeds((move) =>
    move.conditionReports.every((report) => isLinkedTo(move, report, report.vehicleIdentifier)),
  );

  expect(seeds).toEqual([]);
});
