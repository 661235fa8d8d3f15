import {
  applyItems,
  buildExceptionItem,
  buildItem,
  buildMove,
  DISPATCHER,
  DRIVER,
  MOVE_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

const exceptionItem = buildExceptionItem();
const resolution = { status: 'resolved', resolutionNote: 'Called the yard' };
const resolutionItem = buildItem('exception', 'update', {
  id: exceptionItem.payload.id,
  moveId: MOVE_ID,
  ...resolution,
});
const move = applyItems(buildMove(), [exceptionItem]);

test('a dispatcher can resolve an exception with a note', () => {
  expect(applyItems(move, [resolutionItem], DISPATCHER).exceptions).toMatchObject([resolution]);
});

test('a driver cannot resolve an exception', () => {
  expect(() => applyItems(move, [resolutionItem], DRIVER)).toThrow('may not resolve an exception');
});

test('replaying a resolved exception does not reopen it', () => {
  const resolvedMove = applyItems(move, [resolutionItem], DISPATCHER);

  expect(applyItems(resolvedMove, [exceptionItem])).toBe(resolvedMove);
});
