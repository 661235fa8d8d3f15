import { createTestOrganisation, startTestServer } from '@tiedown/dev/testing/server';
import { estimateRoadLeg, MAX_STOP_COUNT } from '@tiedown/domain';
import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

const DALLAS = { lat: 32.7767, lon: -96.797 };
const ATLANTA = { lat: 33.749, lon: -84.388 };
const HOUSTON = { lat: 29.7633, lon: -95.3633 };
const HONOLULU = { lat: 21.3069, lon: -157.8583 };
const KEY_WEST = { lat: 24.5552, lon: -81.7816 };

let server;
let dispatcher;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  ({ dispatcher } = await createTestOrganisation(server));
});

afterEach(() => vi.restoreAllMocks());

async function requestRoute(...coordinates) {
  return (await dispatcher.sendRequest('POST', '/geo/route', { coordinates })).json();
}

async function requestMatrix(...coordinates) {
  return (await dispatcher.sendRequest('POST', '/geo/matrix', { coordinates })).json();
}

describe('POST /geo/route', () => {
  test('routes Dallas to Atlanta within 5% of the 1,257 km by road, with no import', async () => {
    const route = await requestRoute(DALLAS, ATLANTA);

    expect(route.routeSource).toBe('default_network');
    expect(route.distanceM / 1_257_000).toBeCloseTo(1, 1);
  });

  test('returns a geometry through every stop', async () => {
    const { geometry } = await requestRoute(DALLAS, HOUSTON, ATLANTA);

    expect(geometry.coordinates).toEqual(
      expect.arrayContaining([DALLAS, HOUSTON, ATLANTA].map(({ lat, lon }) => [lon, lat])),
    );
  });

  test('adds the gap between a stop and the nearest highway', async () => {
    const thirtyKmPastHighwayEnd = { ...KEY_WEST, lon: KEY_WEST.lon - 0.3 };

    const route = await requestRoute(ATLANTA, KEY_WEST);
    const longerRoute = await requestRoute(ATLANTA, thirtyKmPastHighwayEnd);

    expect(longerRoute.distanceM - route.distanceM).toBeCloseTo(36_400, -3);
  });

  test('estimates a local leg whose stops are far from the highways', async () => {
    const stops = [
      { lat: 31.9, lon: -96.85 },
      { lat: 31.92, lon: -96.83 },
    ];

    expect(await requestRoute(...stops)).toMatchObject({
      routeSource: 'estimated',
      ...estimateRoadLeg(...stops),
    });
  });

  test('estimates a leg to an island', async () => {
    expect(await requestRoute(DALLAS, HONOLULU)).toMatchObject({ routeSource: 'estimated' });
  });

  test('gives two stops at one position a leg of zero', async () => {
    const { legs } = await requestRoute(DALLAS, DALLAS, ATLANTA);

    expect(legs[0]).toEqual({ distanceM: 0, durationS: 0 });
  });

  test('refuses more than MAX_STOP_COUNT coordinates', async () => {
    const error = await requestRoute(...Array(MAX_STOP_COUNT + 1).fill(DALLAS));

    expect(error).toEqual({ code: 'invalid_request', message: expect.stringContaining('60') });
  });

  test('answers unavailable when the engine fails', async () => {
    vi.spyOn(server.routingEngine, 'calculateRoute').mockRejectedValue(new Error('ENOSPC'));

    expect(await requestRoute(DALLAS, ATLANTA)).toMatchObject({ code: 'unavailable' });
  });
});

describe('POST /geo/matrix', () => {
  test('agrees with the duration of the route', async () => {
    const { durationsS } = await requestMatrix(DALLAS, HOUSTON, ATLANTA);

    expect(durationsS[0][2]).toBeCloseTo((await requestRoute(DALLAS, ATLANTA)).durationS, -2);
  });

  test('estimates only the pairs of a stop that has no road', async () => {
    const { durationsS } = await requestMatrix(HONOLULU, DALLAS, ATLANTA);
    const [roadRow] = (await requestMatrix(DALLAS, ATLANTA)).durationsS;

    expect(durationsS[1]).toEqual([estimateRoadLeg(DALLAS, HONOLULU).durationS, ...roadRow]);
  });

  test('accepts MAX_STOP_COUNT stops', async () => {
    const stops = Array.from({ length: MAX_STOP_COUNT }, (_, index) => ({
      lat: 32.5,
      lon: -97 + index / 10,
    }));

    const { routeSource, durationsS } = await requestMatrix(...stops);

    expect(routeSource).toBe('default_network');
    expect(durationsS.flat()).toHaveLength(MAX_STOP_COUNT ** 2);
  });
});
