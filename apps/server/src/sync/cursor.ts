import { dateSchema, idSchema, ROLES } from '@tiedown/domain';
import { z } from 'zod';

const changeCounterSchema = z.int().min(0);

/** A state of an organisation. The token tells it from an equal counter after a restore. */
const versionSchema = z.object({ changeCounter: changeCounterSchema, changeToken: idSchema });
export type Version = z.infer<typeof versionSchema>;

/** A row's sort key in a pull. The id orders the rows that one transaction wrote. */
const rowPositionSchema = z.object({ changeCounter: changeCounterSchema, id: idSchema });
export type RowPosition = z.infer<typeof rowPositionSchema>;

const checkpointSchema = z.object({ version: versionSchema });

const cursorSchema = checkpointSchema.extend({
  role: z.enum(ROLES),
  /** The UTC date on which the phone last received `visibleMoveIds`. */
  visibilityDate: dateSchema.optional(),
  /** The last row sent, while more remain. If absent, all rows up to `version` were sent. */
  lastMove: rowPositionSchema.optional(),
  lastMessage: rowPositionSchema.optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

function encodeJson(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function decodeJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

/** A cursor is not signed: it selects only among the rows that its user may see anyway. */
export function encodeCursor(cursor: Cursor): string {
  return encodeJson(cursor);
}

/** Returns undefined if `text` is malformed. */
export function decodeCursor(text: string): Cursor | undefined {
  return decodeJson(cursorSchema, text);
}

export function encodeCheckpoint(version: Version): string {
  return encodeJson({ version });
}

/** Returns the version in a checkpoint or a cursor, or undefined if `text` is malformed. */
export function decodeCheckpoint(text: string): Version | undefined {
  return decodeJson(checkpointSchema, text)?.version;
}
