import { z } from 'zod';

import { recordKeySchema } from './capturedRecord';
import { currencySchema, getCurrencyDecimalPlaces } from './currency';
import {
  dateSchema,
  defaultToNull,
  describeIssue,
  idSchema,
  nameSchema,
  textSchema,
} from './fields';
import { capturedPhotosSchema } from './photo';

const MAX_EXPENSE_AMOUNT = 1_000_000;

const EXPENSE_STATUSES = ['submitted', 'approved', 'rejected'] as const;
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];

export function getMaxAmountMinor(currency: string): number {
  return MAX_EXPENSE_AMOUNT * 10 ** getCurrencyDecimalPlaces(currency);
}

const submittedExpenseSchema = recordKeySchema.extend({
  category: nameSchema,
  amountMinor: z.int().positive(),
  currency: currencySchema,
  date: dateSchema,
  receiptPhotoId: defaultToNull(idSchema),
  note: textSchema.default(''),
});

export const expensePayloadSchema = submittedExpenseSchema
  .extend({ photos: capturedPhotosSchema })
  .refine(({ amountMinor, currency }) => amountMinor <= getMaxAmountMinor(currency), {
    path: ['amountMinor'],
    ...describeIssue('amount_too_large', `must be at most ${MAX_EXPENSE_AMOUNT} major units`),
  });

export const expenseReviewSchema = recordKeySchema.extend({
  status: z.enum(['approved', 'rejected']),
  rejectionReason: defaultToNull(textSchema),
  /** `amountMinor` and `currency` are what the dispatcher saw. The driver may have edited them since. */
  amountMinor: z.int().optional(),
  currency: currencySchema.optional(),
});
export type ExpenseReview = z.infer<typeof expenseReviewSchema>;

export const expenseSchema = submittedExpenseSchema.extend({
  driverId: idSchema,
  status: z.enum(EXPENSE_STATUSES),
  rejectionReason: textSchema.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;
