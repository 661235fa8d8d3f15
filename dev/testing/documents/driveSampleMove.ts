import { randomUUID } from 'node:crypto';

import type { MovePlan, OutboxItem } from '@tiedown/domain';

import type { Upload } from '../../api/buildUploadForm';
import { buildItem, buildMovePlan } from '../../builders';
import { renderJpeg } from '../../seed/images';
import type { SampleMove } from './sampleMoves';
import { buildSampleVisit } from './sampleVisits';

interface User {
  id: string;
  applyItems: (items: OutboxItem[]) => Promise<unknown>;
  uploadFile: (file: Upload) => Promise<unknown>;
}

interface DriveOptions {
  /** The default is every stop. */
  departedStopCount?: number;
  renderImage?: (svg: string) => Promise<Buffer>;
}

/** Creates the move and works its stops. A stop's files are uploaded before its records. */
export async function driveSampleMove(
  { dispatcher, driver }: { dispatcher: User; driver: User },
  sample: SampleMove,
  { departedStopCount, renderImage = renderJpeg }: DriveOptions = {},
): Promise<MovePlan> {
  const plan = buildMovePlan({ ...sample.plan, id: randomUUID(), driverId: driver.id });
  await dispatcher.applyItems([buildItem('move', 'create', plan)]);

  for (const stop of plan.stops.slice(0, departedStopCount)) {
    const captures = buildSampleVisit({ sample, plan, stop });

    for (const { id, svg } of captures.flatMap(({ images = [] }) => images)) {
      await driver.uploadFile({ id, moveId: plan.id, content: await renderImage(svg) });
    }
    await driver.applyItems(captures.map(({ item }) => item));
  }

  return plan;
}
