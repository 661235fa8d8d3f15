import { randomUUID } from 'node:crypto';

import type { Actor, MovePlan } from '@tiedown/domain';
import { uploadImage } from '@tiedown/server/src/files/uploadImage';
import { updateMove } from '@tiedown/server/src/sync/serverUpdates';
import { addHours, addMinutes, formatISO, min } from 'date-fns';

import { buildCancelItem, buildExceptionItem, buildExpenseItem, buildItem } from '../builders';
import { drawPhoto } from '../photos/drawPhoto';
import { renderJpeg } from './images';
import type { DemoStaff } from './organisations';
import { buildScenarioPlan } from './plans';
import type { Scenario } from './scenarios';
import { pushAtTime, type SeedTarget } from './seedTarget';
import { buildVisitCaptures, type Capture } from './visits';

const MINUTES_FROM_WINDOW_START_TO_ARRIVAL = 12;

async function pushCaptures(
  target: SeedTarget,
  time: Date,
  driver: Actor,
  plan: MovePlan,
  captures: Capture[],
): Promise<void> {
  await pushAtTime(
    target,
    time,
    driver,
    captures.map(({ item }) => item),
  );

  const uploads = captures
    .flatMap(({ images = [] }) => images)
    .map(async ({ id, svg }) =>
      uploadImage(target, driver, { id, moveId: plan.id, file: await renderJpeg(svg) }),
    );
  await Promise.all(uploads);
}

export async function seedMove(
  target: SeedTarget,
  staff: DemoStaff,
  scenario: Scenario,
): Promise<void> {
  const now = new Date();
  const startTime = addHours(now, scenario.startOffsetHours);
  const driver = scenario.driver && staff[scenario.driver];
  const plan = buildScenarioPlan(scenario, driver?.id ?? null, startTime);

  await pushAtTime(target, addHours(min([startTime, now]), -3), staff.dispatcher, [
    buildItem('move', 'create', plan),
    ...(scenario.isCancelled ? [buildCancelItem(plan.id)] : []),
  ]);
  if (!driver) return;

  // A demo driver has no phone that could acknowledge the assignment.
  await updateMove(target, { orgId: driver.orgId, moveId: plan.id }, (move) => ({
    ...move,
    assignmentAcknowledgedAt: move.assignedAt,
  }));

  for (const stop of plan.stops.slice(0, scenario.departedStopCount ?? 0)) {
    const arrivalTime = addMinutes(
      stop.windowStart ?? startTime,
      MINUTES_FROM_WINDOW_START_TO_ARRIVAL,
    );
    const captures = buildVisitCaptures({ scenario, plan, stop, arrivalTime });
    await pushCaptures(target, addHours(arrivalTime, 1), driver, plan, captures);
  }

  const roadTime = addHours(startTime, 2);
  const exceptionItems = (scenario.exceptions ?? []).map((exception) =>
    buildExceptionItem({ ...exception, moveId: plan.id, createdAt: roadTime.toISOString() }),
  );
  await pushAtTime(target, roadTime, driver, exceptionItems);

  for (const { status, ...expense } of scenario.expenses ?? []) {
    const receipt = { id: randomUUID(), svg: drawPhoto('receipt') };
    const date = formatISO(roadTime, { representation: 'date' });
    const item = buildExpenseItem({
      ...expense,
      moveId: plan.id,
      date,
      receiptPhotoId: receipt.id,
    });
    await pushCaptures(target, roadTime, driver, plan, [{ item, images: [receipt] }]);

    if (status !== 'submitted') {
      const reviewItem = buildItem('expense', 'update', { ...item.payload, status });
      await pushAtTime(target, now, staff.dispatcher, [reviewItem]);
    }
  }
}
