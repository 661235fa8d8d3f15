import { z } from 'zod';

import { recordKeySchema } from '../model/capturedRecord';
import { conditionReportPayloadSchema } from '../model/conditionReport';
import { exceptionPayloadSchema, exceptionResolutionSchema } from '../model/exception';
import { expensePayloadSchema, expenseReviewSchema } from '../model/expense';
import { idSchema } from '../model/fields';
import { MAX_VEHICLE_COUNT } from '../model/limits';
import { messagePayloadSchema, messageUpdateSchema } from '../model/message';
import { moveEditSchema, movePlanSchema } from '../model/movePlan';
import { organisationSettingsSchema } from '../model/organisation';
import { scanPayloadSchema } from '../model/scan';
import { serviceRecordPayloadSchema } from '../model/serviceRecord';
import { signaturePayloadSchema } from '../model/signature';
import { stopEventPayloadSchema } from '../model/stopEvent';
import { normalizeMoveUpdate } from './normalizeMoveUpdate';
import { RejectionError } from './rejection';

const MAX_REPORTED_ISSUE_COUNT = 5;

const conflictAcceptanceSchema = z.object({
  moveId: idSchema,
  authorId: idSchema,
  returnToAuthor: z.boolean().default(false),
});

const conflictDismissalSchema = z.object({ moveId: idSchema, recordIds: z.array(idSchema) });

const followUpKeySchema = z.object({
  moveId: idSchema,
  vehicleIds: z.array(idSchema).max(MAX_VEHICLE_COUNT),
});

function defineItem<Entity extends string, Op extends string, Payload extends z.ZodType>(
  entity: Entity,
  op: Op,
  payload: Payload,
) {
  return z.object({ id: idSchema, entity: z.literal(entity), op: z.literal(op), payload });
}

/** Every write that a phone can make. An item's `id` is its idempotency key. */
export const outboxItemSchema = z.discriminatedUnion('entity', [
  z.discriminatedUnion('op', [
    defineItem('move', 'create', movePlanSchema),
    defineItem('move', 'update', moveEditSchema),
    // Cancels the move.
    defineItem('move', 'delete', z.object({ id: idSchema })),
  ]),
  z.discriminatedUnion('op', [
    defineItem('stop_event', 'create', stopEventPayloadSchema),
    // Undoes a check-in.
    defineItem('stop_event', 'delete', recordKeySchema),
  ]),
  defineItem('scan', 'create', scanPayloadSchema),
  z.discriminatedUnion('op', [
    defineItem('condition_report', 'create', conditionReportPayloadSchema),
    defineItem('condition_report', 'update', conditionReportPayloadSchema),
  ]),
  z.discriminatedUnion('op', [
    defineItem('service_record', 'create', serviceRecordPayloadSchema),
    defineItem('service_record', 'update', serviceRecordPayloadSchema),
  ]),
  z.discriminatedUnion('op', [
    defineItem('exception', 'create', exceptionPayloadSchema),
    defineItem('exception', 'update', exceptionResolutionSchema),
  ]),
  defineItem('signature', 'create', signaturePayloadSchema),
  z.discriminatedUnion('op', [
    defineItem('expense', 'create', expensePayloadSchema),
    defineItem('expense', 'update', z.union([expenseReviewSchema, expensePayloadSchema])),
    defineItem('expense', 'delete', recordKeySchema),
  ]),
  z.discriminatedUnion('op', [
    defineItem('conflict', 'update', conflictAcceptanceSchema),
    // Dismisses the records, which stay stored.
    defineItem('conflict', 'delete', conflictDismissalSchema),
  ]),
  // Declines the follow-up of vehicles that were left behind.
  defineItem('follow_up', 'delete', followUpKeySchema),
  z.discriminatedUnion('op', [
    defineItem('message', 'create', messagePayloadSchema),
    defineItem('message', 'update', messageUpdateSchema),
  ]),
  defineItem('organisation', 'update', organisationSettingsSchema.partial()),
]);

export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** An item before validation: fields that have a default may be absent. */
export type OutboxItemInput = z.input<typeof outboxItemSchema>;

export type OutboxPayload<Entity, Op> = Extract<OutboxItem, { entity: Entity; op: Op }>['payload'];
export type MessageOutboxItem = Extract<OutboxItem, { entity: 'message' }>;
export type MoveOutboxItem = Exclude<OutboxItem, { entity: 'message' | 'organisation' }>;

export function isMoveItem(item: OutboxItem): item is MoveOutboxItem {
  return item.entity !== 'message' && item.entity !== 'organisation';
}

export function getItemMoveId(item: MoveOutboxItem): string {
  return item.entity === 'move' ? item.payload.id : item.payload.moveId;
}

function formatIssue(issue: z.core.$ZodIssue): string {
  // A union reports its causes per alternative, and the last alternative is the general one.
  const causes = issue.code === 'invalid_union' ? issue.errors.at(-1) : undefined;

  return `${issue.path.join('.')}: ${causes ? formatIssues(causes) : issue.message}`;
}

/** Formats validation issues as one line that names each field. */
export function formatIssues(issues: z.core.$ZodIssue[]): string {
  return issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(formatIssue).join('; ');
}

/** @throws {RejectionError} `invalid_payload`, with a message that names the fields. */
export function parseOutboxItem(input: unknown): OutboxItem {
  const result = outboxItemSchema.safeParse(normalizeMoveUpdate(input));
  if (!result.success) {
    throw new RejectionError('invalid_payload', formatIssues(result.error.issues));
  }

  return result.data;
}
