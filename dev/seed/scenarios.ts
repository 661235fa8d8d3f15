import type { Exception, Expense } from '@tiedown/domain';
import range from 'lodash/range.js';

import type { DemoStaff } from './organisations';
import type { SiteName } from './sites';
import { AIRCRAFT, BOAT, buildRoadVehicle, type DemoVehicle } from './vehicles';

export interface Scenario {
  customerName: string;
  driver?: keyof DemoStaff;
  /** The pick-up, then the drop-offs, over which the vehicles are distributed in turn. */
  sites: [SiteName, ...SiteName[]];
  vehicles: DemoVehicle[];
  /** The earliest time of the pick-up, relative to the time of seeding. */
  startOffsetHours: number;
  departedStopCount?: number;
  isCancelled?: boolean;
  isCheckInOffSite?: boolean;
  hasNewDamage?: boolean;
  isAfterHoursDelivery?: boolean;
  exceptions?: Pick<Exception, 'type' | 'description'>[];
  /** The dispatcher has resolved the move's exceptions with this note. */
  resolutionNote?: string;
  expenses?: (Pick<Expense, 'category' | 'amountMinor'> & { isApproved?: boolean })[];
}

/** The demo carrier's moves, oldest first. They get the references TD-1001 to TD-1012. */
export const SCENARIOS: Scenario[] = [
  {
    customerName: 'Cumberland Imports',
    driver: 'james',
    sites: ['memphis', 'nashville'],
    vehicles: range(10, 12).map(buildRoadVehicle),
    startOffsetHours: -96,
    departedStopCount: 2,
    isAfterHoursDelivery: true,
    resolutionNote: 'Erin checked both cars in the morning. No damage.',
  },
  {
    customerName: 'Green Country Ford',
    driver: 'luis',
    sites: ['tulsa', 'dallas'],
    vehicles: range(7, 9).map(buildRoadVehicle),
    startOffsetHours: -50,
    departedStopCount: 2,
    hasNewDamage: true,
    expenses: [
      { category: 'Fuel', amountMinor: 31_240, isApproved: true },
      { category: 'Tolls', amountMinor: 2_550 },
    ],
  },
  {
    customerName: 'Bayview Motors',
    sites: ['nashville', 'tampa'],
    vehicles: [buildRoadVehicle(13)],
    startOffsetHours: -24,
    isCancelled: true,
  },
  {
    customerName: 'Lakeside Auto Group',
    driver: 'luis',
    sites: ['dallas', 'jackson', 'atlanta'],
    vehicles: range(0, 3).map(buildRoadVehicle),
    startOffsetHours: -4,
    departedStopCount: 1,
    exceptions: [
      { type: 'damage', description: 'Hood was already scratched at the auction gate.' },
    ],
    expenses: [{ category: 'Fuel', amountMinor: 41_875 }],
  },
  {
    customerName: 'Gulf Marine',
    driver: 'tanya',
    sites: ['houston', 'newOrleans'],
    vehicles: [BOAT],
    startOffsetHours: -3,
    departedStopCount: 1,
    isCheckInOffSite: true,
  },
  {
    customerName: 'Heartland Auto Auction',
    driver: 'marek',
    sites: ['kansasCity', 'nashville'],
    vehicles: range(16, 18).map(buildRoadVehicle),
    startOffsetHours: -6,
    departedStopCount: 1,
    exceptions: [{ type: 'delay', description: 'I-70 is down to one lane past Columbia.' }],
    resolutionNote: 'Called Cumberland Imports. They will wait.',
  },
  {
    customerName: 'Bayview Motors',
    driver: 'luis',
    sites: ['atlanta', 'tampa'],
    vehicles: range(20, 25).map(buildRoadVehicle),
    startOffsetHours: 26,
  },
  {
    customerName: 'Prairie Aviation',
    driver: 'james',
    sites: ['wichita', 'denver'],
    vehicles: [AIRCRAFT],
    startOffsetHours: 30,
  },
  {
    customerName: 'Lakeside Auto Group',
    driver: 'admin',
    sites: ['jackson', 'memphis'],
    vehicles: [buildRoadVehicle(25)],
    startOffsetHours: 48,
  },
  {
    customerName: 'Front Range Trucks',
    driver: 'marek',
    sites: ['nashville', 'kansasCity', 'memphis', 'tulsa', 'denver'],
    vehicles: range(26, 32).map(buildRoadVehicle),
    startOffsetHours: 52,
  },
  {
    customerName: 'Mid-South Fleet Return',
    sites: ['memphis', 'tulsa'],
    vehicles: range(32, 41).map(buildRoadVehicle),
    startOffsetHours: 72,
  },
  {
    customerName: 'Green Country Ford',
    sites: ['dallas', 'tulsa'],
    vehicles: range(43, 45).map(buildRoadVehicle),
    startOffsetHours: 120,
  },
];
