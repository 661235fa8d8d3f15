import {
  capturedPhotoSchema,
  currencySchema,
  dateSchema,
  describeIssue,
  nameSchema,
  parseAmount,
  textSchema,
} from '@tiedown/domain';
import { z } from 'zod';

export const expenseDraftSchema = z.object({
  moveId: z.string(),
  money: z.object({ amount: z.string(), currency: currencySchema }),
  category: z.string().nullable(),
  date: dateSchema,
  photos: z.array(capturedPhotoSchema),
  note: z.string(),
});

// The amount is nested with its currency so that its error shows even while other fields have one.
const moneySchema = expenseDraftSchema.shape.money.transform(({ amount, currency }, context) => {
  const parsedAmount = parseAmount(amount, currency);
  if (parsedAmount.status === 'valid') return { amountMinor: parsedAmount.amountMinor, currency };

  context.addIssue({
    code: 'custom',
    path: ['amount'],
    ...describeIssue(parsedAmount.reason, `${amount} is not a valid amount of ${currency}`),
  });
  // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod ends a failed transform with this value.
  return z.NEVER;
});

export const expenseFormSchema = expenseDraftSchema.extend({
  money: moneySchema,
  category: nameSchema,
  note: textSchema,
});
