import { randomUUID } from 'node:crypto';

import {
  buildCapturedPhoto,
  buildCheckInItem,
  buildDepartureItem,
  buildExceptionItem,
  buildExpenseItem,
  buildInAppMessageItem,
  buildItem,
  buildReportItem,
  buildScanItem,
  buildServiceRecordItem,
  buildSignatureItem,
} from '@tiedown/dev/builders';
import { findNextStop, isMoveOpen, listDepartureBlockers, type OutboxItem } from '@tiedown/domain';

import type { ActionContext, UserAction } from './userAction';

async function capturePhoto({ captureImage }: ActionContext) {
  const id = await captureImage();

  return { photoIds: [id], photos: [buildCapturedPhoto({ id })] };
}

/** Captures all that the next stop lacks, or departs if it lacks nothing. */
const workAtStop: UserAction = async ({ move, captureImage }) => {
  const stop = findNextStop(move);
  if (!stop || !isMoveOpen(move)) return [];

  const key = { moveId: move.id, stopId: stop.id, moveRevision: move.revision };
  const items: OutboxItem[] = [];

  for (const { type, ...subject } of listDepartureBlockers(move, stop.id)) {
    if (type === 'check_in_missing') {
      items.push(buildCheckInItem(key));
    } else if (type === 'scan_missing') {
      items.push(buildScanItem({ ...key, ...subject }));
    } else if (type === 'condition_report_missing') {
      items.push(buildReportItem({ ...key, ...subject }));
    } else {
      items.push(buildSignatureItem({ ...key, imageFileId: await captureImage() }));
    }
  }

  return items.length > 0 ? items : [buildDepartureItem(key)];
};

const amendReport: UserAction = ({ move, selectOption }) => {
  const report = selectOption(move.conditionReports);

  return report
    ? [buildItem('condition_report', 'update', { ...report, notes: randomUUID() })]
    : [];
};

const reportException: UserAction = async (context) => [
  buildExceptionItem({ moveId: context.move.id, ...(await capturePhoto(context)) }),
];

const recordService: UserAction = ({ move }) => [buildServiceRecordItem({ moveId: move.id })];

const addExpense: UserAction = ({ move }) => [buildExpenseItem({ moveId: move.id })];

const editExpense: UserAction = ({ move, selectOption }) => {
  const expense = selectOption(move.expenses);
  if (!expense) return [];

  const { status, ...payload } = expense;
  return [buildItem('expense', 'update', { ...payload, amountMinor: expense.amountMinor + 1 })];
};

const deleteExpense: UserAction = ({ move, selectOption }) => {
  const expense = selectOption(move.expenses);

  return expense ? [buildItem('expense', 'delete', expense)] : [];
};

const messageDispatcher: UserAction = ({ users, selectOption }) => {
  const recipient = selectOption(users.filter((user) => user.role === 'dispatcher'));

  return recipient ? [buildInAppMessageItem(recipient.id)] : [];
};

/** An action that is listed several times is selected more often. */
export const DRIVER_ACTIONS = [
  workAtStop,
  workAtStop,
  workAtStop,
  workAtStop,
  workAtStop,
  amendReport,
  reportException,
  recordService,
  addExpense,
  addExpense,
  editExpense,
  deleteExpense,
  messageDispatcher,
];
