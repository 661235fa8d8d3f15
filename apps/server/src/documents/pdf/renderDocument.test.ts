import { ATLANTA_DROPOFF } from '@tiedown/dev/builders';
import { downloadDocument } from '@tiedown/dev/testing/documents/downloadDocument';
import { driveSampleMove } from '@tiedown/dev/testing/documents/driveSampleMove';
import { readPdfText } from '@tiedown/dev/testing/documents/readPdfText';
import { SAMPLE_CARRIER, SAMPLE_MOVES } from '@tiedown/dev/testing/documents/sampleMoves';
import {
  createTestImage,
  createTestOrganisation,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { beforeAll, describe, expect, test } from 'vitest';

import { issueJobPlanner } from '../issueJob';

let server;

beforeAll(async () => {
  server = await startTestServer({ overrides: { jobPlanners: [issueJobPlanner] } });

  return server.close;
});

describe.each([
  {
    sampleName: 'oneCar',
    expectedTexts: [
      'USDOT 3128841',
      'CONSIGNOR North Dallas Auction',
      `CONSIGNEE Lakeside Atlanta ${ATLANTA_DROPOFF.address}`,
      'VEHICLES DELIVERED 1 of 1',
      'Left rear door: dent, moderate · New damage',
      /Odometer 1,832 mi.*Odometer 1,833 mi/,
      /José Peña [^·]+ C[SD]T/,
      /Дмитрий Ковалёв [^·]+ E[SD]T/,
      /Delivery · Front [^·]+ E[SD]T 33.74900, -84.38800/,
      'Page 2 of 2',
    ],
  },
  {
    sampleName: 'boat',
    expectedTexts: ['Subject to inspection: After hours', 'Hull no. SERV4821E122', 'Hours 212.4 h'],
  },
  {
    sampleName: 'longContent',
    expectedTexts: [
      '1 vehicle refused',
      '1 vehicle not picked up',
      'Delivery refused Wrong trim level.',
      '200 Left rear door',
    ],
  },
])('the proof of delivery of $sampleName', ({ sampleName, expectedTexts }) => {
  let text;

  beforeAll(async () => {
    const users = await createTestOrganisation(server, SAMPLE_CARRIER);
    const move = await driveSampleMove(users, SAMPLE_MOVES[sampleName], {
      renderImage: () => createTestImage(),
    });
    await waitForJobs(server);

    const response = await users.driver.sendRequest('GET', `/moves/${move.id}/documents`);
    const [, { versions }] = response.json();
    text = await readPdfText(await downloadDocument(users.driver, versions[0]));
  });

  test.each(expectedTexts)('prints %s', (expectedText) => {
    expect(text).toMatch(expectedText);
  });
});
