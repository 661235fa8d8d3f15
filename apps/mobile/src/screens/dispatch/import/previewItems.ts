import {
  type ImportChoices,
  type ImportPreview,
  type ImportProblem,
  isImportError,
  type PreviewMove,
} from '@tiedown/domain';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

export const PREVIEW_TABS = ['problems', 'moves', 'omitted'] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

export type PreviewItem = { key: string } & (
  | { type: 'problem'; problem: ImportProblem }
  | { type: 'move'; move: PreviewMove }
  | { type: 'skipped'; line: number }
  | ({ type: 'duplicate' } & ImportPreview['duplicates'][number])
);

export function countErrorLines({ problems }: ImportPreview): number {
  return uniqBy(problems.filter(isImportError), 'line').length;
}

export function hasIdentifierColumn({ columns }: ImportPreview): boolean {
  return columns.some(({ field }) => field === 'identifier');
}

/** Errors come before warnings. */
export function listPreviewItems(
  { problems, moves, duplicates }: ImportPreview,
  skippedLines: ImportChoices['skippedLines'],
): Record<PreviewTab, PreviewItem[]> {
  const openProblems = problems.filter(({ line }) => !skippedLines.includes(line));

  return {
    problems: sortBy(openProblems, (problem) => !isImportError(problem)).map((problem) => ({
      type: 'problem',
      key: [problem.line, problem.field, problem.code].join(),
      problem,
    })),
    moves: moves.map((move, index) => ({ type: 'move', key: `move ${index}`, move })),
    omitted: [
      ...skippedLines.map((line) => ({ type: 'skipped' as const, key: `skipped ${line}`, line })),
      ...duplicates.map((row) => ({
        type: 'duplicate' as const,
        key: `duplicate ${row.line}`,
        ...row,
      })),
    ],
  };
}
