import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { expoLocation } from './expoLocation';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const FIX = { lat: 32.7, lon: -96.8, accuracyM: 5, recordedAt: '2027-01-08T12:00:00.000Z' };
const LOCATION = {
  coords: { latitude: 32.7, longitude: -96.8, accuracy: 5 },
  timestamp: Date.parse(FIX.recordedAt),
};

async function runBackgroundTask(body) {
  const handleFixes = jest.fn();
  expoLocation.defineBackgroundTask(handleFixes);
  const [, executeTask] = defineTask.mock.lastCall;
  await executeTask(body);

  return handleFixes;
}

async function startBackgroundUpdates() {
  const notification = { title: 'Tracking', body: 'Dispatch sees your position' };
  await expoLocation.startBackgroundUpdates({ intervalSec: 60, notification });
  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;

  return options;
}

beforeEach(() => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test('converts the current position to a fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);

  expect(await expoLocation.getCurrentFix(60_000)).toEqual(FIX);
});

test('has no fix when the position does not arrive within timeoutMs', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await expoLocation.getCurrentFix(1)).toBeNull();
});

test('uses a recent position when the requested one does not arrive within timeoutMs', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION);

  expect(await expoLocation.getCurrentFix(1)).toEqual(FIX);
});

test('has no fix when the position request is rejected', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

  expect(await expoLocation.getCurrentFix(60_000)).toBeNull();
});

test("passes the background task's locations on as fixes", async () => {
  const handleFixes = await runBackgroundTask({ data: { locations: [LOCATION] }, error: null });

  expect(handleFixes).toHaveBeenCalledWith([FIX]);
});

test('ignores a background task that reports an error', async () => {
  const handleFixes = await runBackgroundTask({ data: null, error: { message: 'No location' } });

  expect(handleFixes).not.toHaveBeenCalled();
});

test('requests background updates that continue while the truck is parked', async () => {
  expect(await startBackgroundUpdates()).toMatchObject({
    timeInterval: 60_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});

test('refuses background updates while location services are disabled', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(startBackgroundUpdates()).rejects.toThrow('location services');
});

test('runs background updates in a foreground service', async () => {
  const { foregroundService } = await startBackgroundUpdates();

  expect(foregroundService.notificationTitle).toBe('Tracking');
});

test.each([
  [true, 1],
  [false, 0],
])('stops background updates only if they have started (%s)', async (hasStarted, callCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await expoLocation.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

test('delivers foreground fixes until they are stopped', async () => {
  const listeners = new Set();
  Location.watchPositionAsync.mockImplementation(async (_options, listener) => {
    listeners.add(listener);

    return { remove: () => listeners.delete(listener) };
  });
  const onFix = jest.fn();

  const stopUpdates = await expoLocation.startForegroundUpdates(60, onFix);
  listeners.forEach((listener) => listener(LOCATION));
  stopUpdates();
  listeners.forEach((listener) => listener(LOCATION));

  expect(onFix.mock.calls).toEqual([[FIX]]);
});
