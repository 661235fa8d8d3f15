import { ACCORD, applyItems, buildCancelItem, buildMove, DISPATCHER } from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { indexOpenMoves } from './indexOpenMoves';
import { parseVinList } from './parseVinList';
import { suggestVehicleDetails } from './suggestVehicleDetails';

const CURRENT_YEAR = 2027;
const VINS = ['1HGCM82633A004352', '5FNRL38488B411196'];

describe('suggestVehicleDetails', () => {
  test.each([
    ['a digit in position 7', '1hgcm82633a004352', 2003],
    ['a letter in position 7', '2HGFG1B86BH501831', 2011],
    ['a later cycle that is in the future', '1M8GDMAAXYP042788', 2000],
    ['a European VIN without a check digit', 'WDB2110561A123456', null],
    ['an incomplete VIN', '1HGCM82633A', null],
  ])('decodes the year for %s', (_case, vin, year) => {
    expect(suggestVehicleDetails(vin, CURRENT_YEAR).year).toBe(year);
  });

  test.each([
    ['a WMI of one make', '1HGCM82633A004352', 'Honda'],
    ['a make built by another', '19UUA66275A000001', 'Acura'],
    ['a WMI of two makes', '5XYKT3A69DG000001', null],
    ['a WMI of a group of brands', '3C7WRTCL5KG000001', null],
    ['a WMI whose other make has ended', '2CNDL13F786000001', 'Chevrolet'],
    ['a WMI before it was shared', '2C3KA53G06H000001', 'Chrysler'],
    ['a WMI since it is shared', '2C3CDXBG5KH000001', null],
  ])('decodes the make for %s', (_case, vin, make) => {
    expect(suggestVehicleDetails(vin, CURRENT_YEAR).make).toBe(make);
  });
});

describe('parseVinList', () => {
  test.each([
    ['lines', '1HGCM82633A004352\r\n\r\n5FNRL38488B411196\n'],
    ['a comma-separated list', '1hgcm82633a004352,5fnrl38488b411196'],
    ['spreadsheet rows', '2003\tHonda\t1HGCM82633A004352\n2008\tHonda\t5FNRL38488B411196'],
    ['a sentence', 'Pick up VIN:1HGCM82633A004352 and (5FNRL38488B411196).'],
    ['scanner input', ']A0I1HGCM82633A004352\t]A0I5FNRL38488B411196\t'],
    ['a list with a repeat', '1HGCM82633A004352 5FNRL38488B411196 1HGCM82633A004352'],
  ])('finds the VINs in %s', (_case, text) => {
    expect(parseVinList(text)).toEqual({ vins: VINS, invalidEntries: [] });
  });

  test('reports a mistyped VIN beside a valid one', () => {
    expect(parseVinList(`${VINS[0]} 1HGCM82633A00435O`).invalidEntries).toEqual([
      '1HGCM82633A00435O',
    ]);
  });

  test('reports a line without a VIN', () => {
    expect(parseVinList('Accord 004352').invalidEntries).toEqual(['Accord 004352']);
  });
});

describe('indexOpenMoves', () => {
  test('finds the open move of a vehicle', () => {
    const move = buildMove();

    expect(indexOpenMoves([move]).get(ACCORD.identifier)).toBe(move);
  });

  test('omits a cancelled move', () => {
    expect(indexOpenMoves([applyItems(buildMove(), [buildCancelItem()], DISPATCHER)]).size).toBe(0);
  });
});
