import { randomUUID } from 'node:crypto';

import {
  buildCheckInItem,
  buildDepartureItem,
  buildReportItem,
  buildScanItem,
  DROPOFF_STOP_ID,
} from '@tiedown/dev/builders';
import type { NetworkState } from '@tiedown/dev/fakes/createFakeNetwork';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import type { Carrier } from '@tiedown/dev/testing/browser';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import { driveSampleMove } from '@tiedown/dev/testing/documents/driveSampleMove';
import { SAMPLE_MOVES } from '@tiedown/dev/testing/documents/sampleMoves';
import type { FailedEmail } from '@tiedown/domain';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';
import { createDropoffLink } from '../support/createDropoffLink';
import { defineReviewScene, scrollToText } from '../support/dispatchScene';
import { LONG_PLAN } from '../support/driverMoves';
import { waitUntil } from '../support/waitUntil';

function driveOneCar(carrier: Carrier, departedStopCount: number) {
  return driveSampleMove(carrier, SAMPLE_MOVES.oneCar, { departedStopCount });
}

/** The bill of lading is issued, and the proof of delivery waits for two photos. */
async function createWaitingMove(carrier: Carrier) {
  const move = await driveOneCar(carrier, 1);
  const stopKey = { moveId: move.id, stopId: DROPOFF_STOP_ID };
  const { id: vehicleId, identifier } = move.vehicles[0] ?? {};

  await createDropoffLink(carrier, move.id);
  await carrier.driver.applyItems([
    buildCheckInItem(stopKey),
    buildScanItem({ ...stopKey, vehicleId, rawValue: identifier }),
    buildReportItem({
      ...stopKey,
      vehicleId,
      photoIds: [randomUUID(), randomUUID()],
    }),
    buildDepartureItem(stopKey),
  ]);

  return move;
}

async function scrollToDocuments(page: Page, expectedText: RegExp) {
  await page.getByText(expectedText).first().waitFor();
  await scrollToText(page, 'Documents');
}

function defineSectionScene(name: string, buttonName?: string) {
  return defineReviewScene(name, createWaitingMove, async ({ page }) => {
    await scrollToDocuments(page, /Version 1/);
    if (buttonName) await page.getByRole('button', { name: buttonName }).click();
  });
}

async function createRefusedEmail(carrier: Carrier) {
  const plan = { customerEmail: 'office@lakeside.invalid' };
  const move = await createDrivenMove(carrier, { plan, stopId: DROPOFF_STOP_ID });

  const fetchFailedEmails = () =>
    carrier.dispatcher.api.get<FailedEmail[]>('/documents/failed-emails');
  await waitUntil(async () => (await fetchFailedEmails()).data.length > 0);

  return move;
}

function createDeliveredMove(carrier: Carrier) {
  return createDrivenMove(carrier, { stopId: null });
}

function defineDriverScene(
  name: string,
  createData: (carrier: Carrier) => Promise<{ id: string }>,
  expectedText: string,
  networkState: NetworkState = 'online',
) {
  return defineScene({
    name,
    role: 'driver',
    createData,
    async runSteps({ page, navigate, setNetworkState }, move) {
      await setNetworkState(networkState);
      await navigate('Documents', { moveId: move.id });
      await page.getByText(expectedText).last().waitFor();
    },
  });
}

export default [
  defineSectionScene('move-review-documents'),
  defineSectionScene('move-review-issue-document', 'Issue now'),
  defineSectionScene('move-review-email-address', 'Send by email'),
  defineSectionScene('move-review-new-link', 'Share a new link'),
  defineSectionScene('move-review-revoke-link', 'Revoke the link'),
  defineReviewScene('move-review-error-email', createRefusedEmail, ({ page }) =>
    page.getByText('A document wasn’t emailed').waitFor(),
  ),
  defineReviewScene('documents-failed-email', createRefusedEmail, async ({ page }) => {
    await pressButton(page, 'A document wasn’t emailed');
    await page.getByRole('button', { name: 'No email needed' }).waitFor();
  }),
  defineReviewScene('documents-dismissed-email', createRefusedEmail, async ({ page }) => {
    await pressButton(page, 'A document wasn’t emailed');
    await pressButton(page, 'No email needed');
    await page.getByRole('button', { name: 'Send by email' }).waitFor();
  }),
  defineScene({
    name: 'move-review-offline-documents',
    dependsOnWidth: true,
    role: 'dispatcher',
    createData: createWaitingMove,
    async runSteps({ page, navigate, setNetworkState }, move) {
      await setNetworkState('offline');
      await navigate('MoveReview', { moveId: move.id });
      await scrollToDocuments(page, /Documents need a connection/);
    },
  }),
  defineDriverScene('documents', (carrier) => driveOneCar(carrier, 2), 'Emailed to'),
  defineDriverScene('documents-empty', (carrier) => driveOneCar(carrier, 0), 'No documents yet'),
  defineDriverScene('documents-loading', createDeliveredMove, 'TD-1001', 'stalled'),
  defineDriverScene('documents-error', createDeliveredMove, 'Not available right now', 'failing'),
  defineDriverScene('documents-offline', createDeliveredMove, 'You’re offline', 'offline'),
  defineDriverScene(
    'documents-long',
    (carrier) =>
      createDrivenMove(carrier, { plan: LONG_PLAN, stopId: LONG_PLAN.stops?.[13]?.id ?? null }),
    'Bill of lading',
  ),
];
