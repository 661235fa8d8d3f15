import { randomUUID } from 'node:crypto';

import type { Actor, MovePlan, OutboxItem } from '@tiedown/domain';
import { uploadImage } from '@tiedown/server/src/files/uploadImage';
import { updateMove } from '@tiedown/server/src/sync/serverUpdates';
import { addHours, min } from 'date-fns';

import { buildCancelItem, buildExceptionItem, buildExpenseItem, buildItem } from '../builders';
import { drawPhoto } from '../photos/drawPhoto';
import { renderJpeg } from './images';
import type { DemoStaff } from './organisations';
import { buildScenarioPlan } from './plans';
import type { Scenario } from './scenarios';
import { formatSiteDate, scheduleVisits } from './schedule';
import { pushAtTime, type SeedTarget } from './seedTarget';
import { SITES } from './sites';
import { buildVisitCaptures, type Capture } from './visits';

/** What the driver's phone sent at one time. */
interface CaptureBatch {
  time: Date;
  captures: Capture[];
}

function buildRoadBatch(scenario: Scenario, { id: moveId }: MovePlan, time: Date): CaptureBatch {
  const date = formatSiteDate(SITES[scenario.sites[0]], time);

  const exceptions = (scenario.exceptions ?? []).map((exception) => ({
    item: buildExceptionItem({ ...exception, moveId, createdAt: time.toISOString() }),
  }));
  const expenses = (scenario.expenses ?? []).map(({ category, amountMinor }) => {
    const receiptPhotoId = randomUUID();

    return {
      item: buildExpenseItem({ category, amountMinor, moveId, date, receiptPhotoId }),
      images: [{ id: receiptPhotoId, svg: drawPhoto('receipt') }],
    };
  });

  return { time, captures: [...exceptions, ...expenses] };
}

function listDecisionItems(
  { resolutionNote, expenses }: Scenario,
  { item }: Capture,
): OutboxItem[] {
  if (item.entity === 'exception' && resolutionNote) {
    return [
      buildItem('exception', 'update', { ...item.payload, status: 'resolved', resolutionNote }),
    ];
  }
  if (item.entity !== 'expense' || item.op !== 'create') return [];

  const expense = expenses?.find(({ category }) => category === item.payload.category);
  return expense?.isApproved
    ? [buildItem('expense', 'update', { ...item.payload, status: 'approved' })]
    : [];
}

async function pushBatch(
  target: SeedTarget,
  driver: Actor,
  moveId: string,
  { time, captures }: CaptureBatch,
): Promise<void> {
  const items = captures.map(({ item }) => item);
  await pushAtTime(target, time, driver, items);

  const uploads = captures
    .flatMap(({ images = [] }) => images)
    .map(async ({ id, svg }) =>
      uploadImage(target, driver, { id, moveId, file: await renderJpeg(svg) }),
    );
  await Promise.all(uploads);
}

export async function seedMove(
  target: SeedTarget,
  staff: DemoStaff,
  scenario: Scenario,
): Promise<void> {
  const now = new Date();
  const visits = scheduleVisits(scenario, now);
  const startTime = visits[0].arrivalTime;
  const driver = scenario.driver && staff[scenario.driver];
  const plan = buildScenarioPlan(scenario, driver?.id ?? null, now);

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

  const visitBatches = plan.stops.slice(0, scenario.departedStopCount ?? 0).map((stop, index) => {
    const arrivalTime = visits[index]?.arrivalTime ?? startTime;
    const captures = buildVisitCaptures({ scenario, plan, stop, arrivalTime });

    return { time: addHours(arrivalTime, 1), captures };
  });
  const batches = [...visitBatches, buildRoadBatch(scenario, plan, addHours(startTime, 2))];
  for (const batch of batches) await pushBatch(target, driver, plan.id, batch);

  const decisionItems = batches
    .flatMap(({ captures }) => captures)
    .flatMap((capture) => listDecisionItems(scenario, capture));
  await pushAtTime(target, now, staff.dispatcher, decisionItems);
}
