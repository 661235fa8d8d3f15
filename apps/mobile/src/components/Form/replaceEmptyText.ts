import mapValues from 'lodash/mapValues';
import { z } from 'zod';

/** Returns a copy of `value` with null for each blank text whose field in `schema` accepts null. */
export function replaceEmptyText(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value === 'string') {
    return value.trim() === '' && z.safeParse(schema, null).success ? null : value;
  }

  if (schema instanceof z.ZodPipe) return replaceEmptyText(schema.in, value);

  if (
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional
  ) {
    return replaceEmptyText(schema.unwrap(), value);
  }

  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((element) => replaceEmptyText(schema.element, element));
  }

  if (schema instanceof z.ZodObject && typeof value === 'object' && value !== null) {
    const shape: z.core.$ZodShape = schema.shape;

    return mapValues(value, (fieldValue: unknown, name) =>
      shape[name] ? replaceEmptyText(shape[name], fieldValue) : fieldValue,
    );
  }

  return value;
}
