import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

import { toIsoDate } from '@/formatting';

export const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type Period = (typeof PERIODS)[number];

function getMonthRange(date: Date) {
  return { from: toIsoDate(startOfMonth(date)), to: toIsoDate(endOfMonth(date)) };
}

function getYearRange(date: Date) {
  return { from: toIsoDate(startOfYear(date)), to: toIsoDate(endOfYear(date)) };
}

export function getPeriodRanges(now: Date): Record<Period, { from: string; to: string }> {
  return {
    thisMonth: getMonthRange(now),
    lastMonth: getMonthRange(subMonths(now, 1)),
    thisYear: getYearRange(now),
    lastYear: getYearRange(subYears(now, 1)),
  };
}
