import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { readOsmBlocks } from '../src/geo/extracts/readOsmBlocks';
import { formatNetwork } from './formatNetwork';
import { loadHighways } from './loadHighways';
import { parseHighways } from './parseHighways';
import { validateHighways } from './validateHighways';

const PRIMARY_INTERSTATES = [
  2, 4, 5, 8, 10, 11, 12, 14, 15, 16, 17, 19, 20, 22, 24, 25, 26, 27, 29, 30, 35, 37, 39, 40, 41,
  42, 43, 44, 45, 49, 55, 57, 59, 64, 65, 66, 68, 69, 70, 71, 72, 73, 74, 75, 76, 77, 78, 79, 80,
  81, 82, 83, 84, 85, 86, 87, 88, 89, 90, 91, 93, 94, 95, 96, 97, 99,
].map((number) => `I-${number}`);

describe('the default network', () => {
  let highways;
  beforeAll(async () => {
    highways = await loadHighways();
  });

  test('passes the validator', () => {
    expect(validateHighways(highways)).toEqual([]);
  });

  test('has every primary interstate', () => {
    expect(highways.map(({ name }) => name)).toEqual(expect.arrayContaining(PRIMARY_INTERSTATES));
  });

  test('equals the committed PBF file', async () => {
    const lines = [];

    for await (const { nodes, ways } of readOsmBlocks(
      path.join(import.meta.dirname, 'highways.osm.pbf'),
    )) {
      for (const { id, lat, lon } of nodes) lines.push(`n${id} x${lon} y${lat}`);
      for (const { id, tags, refs } of ways) {
        const tagList = Object.entries(tags).map((tag) => tag.join('='));
        lines.push(`w${id} T${tagList} N${refs.map((ref) => `n${ref}`)}`);
      }
    }

    expect(lines).toEqual(formatNetwork(highways).trim().split('\n'));
  });
});

describe('the validator', () => {
  const validateText = (text) => validateHighways(parseHighways(text, []));

  test('names an unknown town', () => {
    expect(() => validateText('trunk US 1\n  TX: A (32 -96), B')).toThrow('Unknown towns: B, TX');
  });

  test('names a malformed line', () => {
    expect(() => validateText('trunk US 1\nTexas: A')).toThrow('received "Texas: A"');
  });

  test('reports a jump', () => {
    expect(validateText('trunk US 1\n  TX: A (32 -96), B (34 -96)')).toEqual([
      'US 1 jumps 222 km from A, TX to B, TX',
    ]);
  });

  test('reports a reversal', () => {
    expect(validateText('trunk US 1\n  TX: A (32 -96), B (32.5 -96), C (32.2 -96)')).toEqual([
      'US 1 reverses at B, TX',
    ]);
  });

  test('reports a disconnected highway', () => {
    const text =
      'trunk US 1\n  TX: A (32 -96), B (33 -96)\ntrunk US 2\n  TX: C (32 -97), D (33 -97)';

    expect(validateText(text)).toEqual(['US 2 is not connected to the network']);
  });
});
