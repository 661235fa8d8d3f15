// The daily limit of the US hours-of-service rules for a driver who carries property.
const HOUR_MS = 3_600_000;
const MAX_SHIFT_DRIVE_MS = 11 * HOUR_MS;
const REST_MS = 10 * HOUR_MS;

/** A point in a driver's schedule. */
export interface ScheduleTime {
  timeMs: number;
  /** The driving since the last rest. */
  shiftDriveMs: number;
}

export function startShift(timeMs: number): ScheduleTime {
  return { timeMs, shiftDriveMs: 0 };
}

/** Adds `driveMs` and the rests that fall due on the way. */
export function addDrive({ timeMs, shiftDriveMs }: ScheduleTime, driveMs: number): ScheduleTime {
  const totalDriveMs = shiftDriveMs + driveMs;
  const restCount = Math.max(0, Math.ceil(totalDriveMs / MAX_SHIFT_DRIVE_MS) - 1);

  return {
    timeMs: timeMs + driveMs + restCount * REST_MS,
    shiftDriveMs: totalDriveMs - restCount * MAX_SHIFT_DRIVE_MS,
  };
}

/** Advances to `untilMs`, if that is later. A wait as long as a rest counts as one. */
export function addWait({ timeMs, shiftDriveMs }: ScheduleTime, untilMs: number): ScheduleTime {
  if (untilMs - timeMs >= REST_MS) return startShift(untilMs);

  return { timeMs: Math.max(timeMs, untilMs), shiftDriveMs };
}

interface LegProgress {
  departureMs: number;
  observationMs: number;
  legDriveMs: number;
  remainingDriveMs: number;
}

/** Time that the driver has lost since the departure counts towards the rests of the leg. */
export function estimateLegEnd(progress: LegProgress): ScheduleTime {
  const { departureMs, observationMs, legDriveMs, remainingDriveMs } = progress;

  const scheduled = addDrive(startShift(departureMs), Math.max(0, legDriveMs - remainingDriveMs));
  const resumed = { ...scheduled, timeMs: Math.min(scheduled.timeMs, observationMs) };
  const earliestEnd = addDrive(startShift(observationMs), remainingDriveMs);

  return addWait(addDrive(resumed, remainingDriveMs), earliestEnd.timeMs);
}
