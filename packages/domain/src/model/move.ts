import { z } from 'zod';

import { conditionReportSchema } from './conditionReport';
import { exceptionSchema } from './exception';
import { expenseSchema } from './expense';
import { idSchema, timestampSchema } from './fields';
import { moveDetailsSchema } from './movePlan';
import { photoSchema } from './photo';
import { moveRouteSchema } from './route';
import { scanSchema } from './scan';
import { serviceRecordSchema } from './serviceRecord';
import { signatureSchema } from './signature';
import { replacedStopSchema, stopSchema } from './stop';
import { stopEventSchema } from './stopEvent';
import { replacedVehicleSchema, vehicleSchema } from './vehicle';

export const MOVE_STATUSES = [
  'draft',
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type MoveStatus = (typeof MOVE_STATUSES)[number];

/**
 * A move with everything captured on it. Each list of records is in the order of application,
 * which unlike a timestamp does not depend on a phone's clock.
 */
export const moveSchema = moveDetailsSchema.extend({
  orgId: idSchema,
  /** Null on a phone until the server has assigned it. */
  reference: z.string().nullable(),
  status: z.enum(MOVE_STATUSES),
  revision: z.int(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),

  /** Every user who was ever the driver, and so may still send records. */
  assigneeIds: z.array(idSchema),
  assignedAt: timestampSchema.nullable(),
  /** When the current driver's phone confirmed that it has the assignment. */
  assignmentAcknowledgedAt: timestampSchema.nullable(),

  ...moveRouteSchema.shape,

  /** In `seq` order. Includes removed stops: see `listActiveStops`. */
  stops: z.array(stopSchema),
  /** Includes removed vehicles: see `listActiveVehicles`. */
  vehicles: z.array(vehicleSchema),
  /** What edits overwrote with another site or identifier, oldest first. */
  replacedStops: z.array(replacedStopSchema),
  replacedVehicles: z.array(replacedVehicleSchema),
  /** The conflicting records that a dispatcher has accepted or dismissed. */
  reviewedRecordIds: z.array(idSchema).default([]),
  stopEvents: z.array(stopEventSchema),
  scans: z.array(scanSchema),
  conditionReports: z.array(conditionReportSchema),
  serviceRecords: z.array(serviceRecordSchema),
  exceptions: z.array(exceptionSchema),
  signatures: z.array(signatureSchema),
  expenses: z.array(expenseSchema),
  photos: z.array(photoSchema),
});
export type Move = z.infer<typeof moveSchema>;
