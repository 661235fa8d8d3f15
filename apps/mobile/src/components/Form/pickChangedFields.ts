import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** Saving only these fields keeps what someone else has meanwhile saved in the others. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: Record<string, unknown>,
): Partial<Values> {
  return pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
}
