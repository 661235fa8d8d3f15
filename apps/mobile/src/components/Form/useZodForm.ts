import { toNestErrors } from '@hookform/resolvers';
import {
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormProps,
} from 'react-hook-form';
import type { z } from 'zod';

import { replaceEmptyText } from './replaceEmptyText';
import { translateIssue } from './translateIssue';

// zodResolver drops an issue's `params`, and a schema's own API message overrides its error map.
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(replaceEmptyText(schema, values), { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      errorsByPath[issue.path.join('.')] ??= { type: issue.code, message: translateIssue(issue) };
    }

    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/**
 * A form that `schema` validates on submit, and after that on every change. Its errors are in the
 * current language, and empty text becomes null wherever the schema accepts null.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options?: Omit<UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>, 'resolver'>,
) {
  return useForm<Input, unknown, Output>({ ...options, resolver: createResolver(schema) });
}
