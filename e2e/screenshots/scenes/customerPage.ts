import { buildPing } from '@tiedown/dev/builders';
import { type Carrier, getBackendUrls } from '@tiedown/dev/testing/browser';
import { driveSampleMove } from '@tiedown/dev/testing/documents/driveSampleMove';
import {
  SAMPLE_CARRIER,
  SAMPLE_MOVES,
  type SampleMove,
} from '@tiedown/dev/testing/documents/sampleMoves';
import type { StopDocuments } from '@tiedown/domain';

import { defineScene } from '../scene';
import { createDropoffLink } from '../support/createDropoffLink';
import { waitUntil } from '../support/waitUntil';

async function areDocumentsIssued({ dispatcher }: Carrier, moveId: string) {
  const { data } = await dispatcher.api.get<StopDocuments[]>(`/moves/${moveId}/documents`);

  return data.every(({ versions }) => versions.length > 0);
}

async function createSampleLink(carrier: Carrier, sample: SampleMove, departedStopCount: number) {
  const { id: moveId } = await driveSampleMove(carrier, sample, { departedStopCount });
  if (departedStopCount === 1) await carrier.driver.sendPings([buildPing({ moveId })]);
  await waitUntil(() => areDocumentsIssued(carrier, moveId));

  return createDropoffLink(carrier, moveId);
}

function definePageScene(name: string, createData: (carrier: Carrier) => Promise<{ url: string }>) {
  return defineScene({
    name,
    role: null,
    isWebPage: true,
    settings: SAMPLE_CARRIER,
    createData,
    runSteps: ({ page }, { url }) => page.goto(getBackendUrls().apiUrl + new URL(url).pathname),
  });
}

function defineSampleScene(name: string, sample: SampleMove, departedStopCount: number) {
  return definePageScene(name, (carrier) => createSampleLink(carrier, sample, departedStopCount));
}

export default [
  defineSampleScene('customer-page', SAMPLE_MOVES.oneCar, 1),
  defineSampleScene('customer-page-scheduled', SAMPLE_MOVES.oneCar, 0),
  defineSampleScene('customer-page-delivered', SAMPLE_MOVES.oneCar, 2),
  defineSampleScene('customer-page-after-hours', SAMPLE_MOVES.boat, 2),
  defineSampleScene('customer-page-long', SAMPLE_MOVES.longContent, 1),
  definePageScene('customer-page-denied', async (carrier) => {
    const link = await createSampleLink(carrier, SAMPLE_MOVES.oneCar, 0);
    await carrier.dispatcher.api.delete(`/links/${link.id}`);

    return link;
  }),
];
