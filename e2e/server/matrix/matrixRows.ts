import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import zipObject from 'lodash/zipObject.js';

import { ITEM_SAMPLES } from './itemSamples';
import { ROUTE_SAMPLES } from './routeSamples';
import type { SampleRequest } from './sampleRequest';
import type { Scenario } from './scenario';

const DOCUMENT = fs.readFileSync(
  path.join(import.meta.dirname, '../../../docs/authorization.md'),
  'utf8',
);

function splitCells(line: string): string[] {
  return line
    .replaceAll('`', '')
    .split('|')
    .slice(1, -1)
    .map((cell) => cell.trim());
}

/** Reads the table under `heading`. `outcomes` has a row's cells by actor. */
function readTable(heading: string) {
  const section = DOCUMENT.split('\n## ').find((text) => text.startsWith(heading)) ?? '';
  const [header = [], , ...rows] = section
    .split('\n')
    .filter((line) => line.startsWith('|'))
    .map(splitCells);

  return rows.map(([subject = '', caseName, ...cells]) => ({
    subject,
    name: caseName ? `${subject}: ${caseName}` : subject,
    outcomes: zipObject(header.slice(2), cells),
  }));
}

async function buildPushRequest(name: string, scenario: Scenario): Promise<SampleRequest> {
  const buildSample = ITEM_SAMPLES[name];
  if (!buildSample) throw new Error(`ITEM_SAMPLES has no entry for the row "${name}"`);

  const [entity, op] = name.split(/[ :]/);
  const { payload, isStored } = await buildSample(scenario);

  return { body: { items: [{ id: randomUUID(), entity, op, payload }] }, isStored };
}

export const ROUTE_ROWS = readTable('Routes').map((row) => ({
  ...row,
  route: row.subject,
  buildRequest: ROUTE_SAMPLES[row.name] ?? (() => ({})),
}));

export const ITEM_ROWS = readTable('Outbox items').map((row) => ({
  ...row,
  route: 'POST /sync/push',
  buildRequest: (scenario: Scenario) => buildPushRequest(row.name, scenario),
}));

export const TOPIC_ROWS = readTable('Socket topics');
