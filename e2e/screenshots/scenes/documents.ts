import { randomUUID } from 'node:crypto';

import {
  buildCheckInItem,
  buildDepartureItem,
  buildReportItem,
  DROPOFF_STOP_ID,
} from '@tiedown/dev/builders';
import type { Carrier } from '@tiedown/dev/testing/browser';
import { driveSampleMove } from '@tiedown/dev/testing/documents/driveSampleMove';
import { SAMPLE_MOVES } from '@tiedown/dev/testing/documents/sampleMoves';
import type { CreatedCustomerLink, MovePlan, StopDocuments } from '@tiedown/domain';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';

function driveOneCar(carrier: Carrier, departedStopCount: number) {
  return driveSampleMove(carrier, SAMPLE_MOVES.oneCar, { departedStopCount });
}

async function createLink({ dispatcher }: Carrier, move: MovePlan) {
  const path = `/moves/${move.id}/stops/${DROPOFF_STOP_ID}/links`;

  return (await dispatcher.api.post<CreatedCustomerLink>(path, {})).data;
}

/** The bill of lading is issued, and the proof of delivery waits for two photos. */
async function createWaitingMove(carrier: Carrier) {
  const move = await driveOneCar(carrier, 1);
  const stopKey = { moveId: move.id, stopId: DROPOFF_STOP_ID };

  await createLink(carrier, move);
  await carrier.driver.applyItems([
    buildCheckInItem(stopKey),
    buildReportItem({
      ...stopKey,
      vehicleId: move.vehicles[0]?.id,
      photoIds: [randomUUID(), randomUUID()],
    }),
    buildDepartureItem(stopKey),
  ]);

  return move;
}

async function scrollToDocuments(page: Page, expectedText: RegExp) {
  await page.getByText(expectedText).first().waitFor();
  await page
    .getByText('Documents', { exact: true })
    .evaluate((element) => element.scrollIntoView());
}

function defineReviewScene(name: string, buttonName?: string) {
  return defineScene({
    name,
    role: 'dispatcher',
    createData: createWaitingMove,
    async runSteps({ page, navigate }, move) {
      await navigate('MoveReview', { moveId: move.id });
      await scrollToDocuments(page, /Version 1/);
      if (buttonName) await page.getByRole('button', { name: buttonName }).click();
    },
  });
}

/** The scenes share one mail server, so its failure is written into the response. */
function failEmails(page: Page) {
  return page.route('**/documents', async (route) => {
    const response = await route.fetch();
    const json = (await response.json()) as StopDocuments[];

    for (const version of json.flatMap(({ versions }) => versions)) {
      version.recipient = 'gate@northdallas.example';
      version.emailStatus = 'failed';
      version.emailFailureReason = 'email_rejected';
    }
    await route.fulfill({ response, json });
  });
}

export default [
  defineReviewScene('documents-review'),
  defineReviewScene('documents-issue', 'Issue now'),
  defineReviewScene('documents-email-address', 'Send by email'),
  defineReviewScene('documents-new-link', 'Share a new link'),
  defineReviewScene('documents-revoke-link', 'Revoke the link'),
  defineScene({
    name: 'documents-email-failed',
    role: 'dispatcher',
    createData: (carrier) => driveOneCar(carrier, 1),
    async runSteps({ page, navigate }, move) {
      await failEmails(page);
      await navigate('MoveReview', { moveId: move.id });
      await scrollToDocuments(page, /Not sent/);
    },
  }),
  defineScene({
    name: 'documents-offline',
    role: 'dispatcher',
    createData: createWaitingMove,
    async runSteps({ page, navigate, setNetworkState }, move) {
      await setNetworkState('offline');
      await navigate('MoveReview', { moveId: move.id });
      await scrollToDocuments(page, /Documents need a connection/);
    },
  }),
  ...[
    { name: 'documents-driver', departedStopCount: 2, text: 'Emailed to' },
    { name: 'documents-driver-empty', departedStopCount: 0, text: 'No documents yet' },
  ].map(({ name, departedStopCount, text }) =>
    defineScene({
      name,
      role: 'driver',
      createData: (carrier) => driveOneCar(carrier, departedStopCount),
      async runSteps({ page, navigate }, move) {
        await navigate('Documents', { moveId: move.id });
        await page.getByText(text).waitFor();
      },
    }),
  ),
];
