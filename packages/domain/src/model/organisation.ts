import { z } from 'zod';

import { currencySchema } from './currency';
import { idSchema, nameSchema, shortTextSchema, timestampSchema } from './fields';
import {
  DEFAULT_TRACKING_INTERVAL_SEC,
  MAX_EXPENSE_CATEGORY_COUNT,
  MAX_TRACKING_INTERVAL_SEC,
  MIN_TRACKING_INTERVAL_SEC,
} from './limits';

export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const organisationSettingsSchema = z.object({
  name: nameSchema,
  supportPhone: shortTextSchema.nullable(),
  trackingIntervalSec: z.int().min(MIN_TRACKING_INTERVAL_SEC).max(MAX_TRACKING_INTERVAL_SEC),
  expenseCategories: z.array(nameSchema).min(1).max(MAX_EXPENSE_CATEGORY_COUNT),
  address: shortTextSchema.nullable(),
  usdotNumber: shortTextSchema.nullable(),
  defaultCurrency: currencySchema,
  distanceUnit: z.enum(DISTANCE_UNITS),
  truckHeightM: z.number().positive().max(10).nullable(),
  truckWidthM: z.number().positive().max(10).nullable(),
  truckLengthM: z.number().positive().max(50).nullable(),
  truckWeightKg: z.number().positive().max(100_000).nullable(),
});
export type OrganisationSettings = z.infer<typeof organisationSettingsSchema>;

export const DEFAULT_ORGANISATION_SETTINGS: Omit<OrganisationSettings, 'name'> = {
  supportPhone: null,
  trackingIntervalSec: DEFAULT_TRACKING_INTERVAL_SEC,
  expenseCategories: ['Fuel', 'Tolls', 'Parking', 'Lodging', 'Meals', 'Repairs', 'Other'],
  address: null,
  usdotNumber: null,
  defaultCurrency: 'USD',
  distanceUnit: 'mi',
  truckHeightM: null,
  truckWidthM: null,
  truckLengthM: null,
  truckWeightKg: null,
};

export const organisationSchema = organisationSettingsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;
