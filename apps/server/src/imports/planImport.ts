import {
  type ColumnMapping,
  type ImportChoices,
  type ImportPreview,
  type ImportProblem,
  type ImportQuestion,
  isImportError,
  STOP_KINDS,
} from '@tiedown/domain';
import compact from 'lodash/compact.js';
import truncate from 'lodash/truncate.js';

import type { AppDependencies } from '../dependencies';
import { buildMoveDrafts, type MoveDraft } from './buildMoveDrafts';
import { reportRepeatedVehicles, reportSavedOrders, separateDuplicates } from './duplicates';
import { type Line, readLines } from './lines/readLines';
import { locateStops } from './locateStops';
import { mapInBatches } from './mapInBatches';
import { fillOrderLines, groupIntoOrders, reportMissingReferences } from './orders';
import type { Spreadsheet } from './reading/readSpreadsheet';
import { findSavedMapping } from './savedMappings';

const MAX_LABEL_LENGTH = 60;

interface ImportPlan extends ImportPreview {
  moves: MoveDraft[];
}

function isImportable({ problems }: Line): boolean {
  return !problems.some(isImportError);
}

/** Extra cells shift the later ones, which causes the line's other problems. */
function listProblems({ problems }: Line): ImportProblem[] {
  const extraCellsProblem = problems.find(({ code }) => code === 'extra_cells');

  return extraCellsProblem ? [extraCellsProblem] : problems;
}

function listQuestions(lines: Line[], needsDateOrder: boolean): ImportQuestion[] {
  return compact([
    lines.some(({ customerName }) => !customerName) && 'customerName',
    ...STOP_KINDS.filter((kind) => lines.some((line) => !line[kind].addressText)),
    needsDateOrder && 'dateOrder',
  ] as const);
}

function describeColumns({ columnNames, rows }: Spreadsheet, mapping: ColumnMapping) {
  const toLabel = (text = '') => truncate(text, { length: MAX_LABEL_LENGTH });

  return columnNames.map((name, index) => ({
    name: toLabel(name),
    sample: toLabel(rows.find(({ cells }) => cells[index])?.cells[index]),
    field: mapping[index] ?? null,
  }));
}

/** Computes what importing `spreadsheet` would create, and writes nothing. */
export async function planImport(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  orgId: string,
  spreadsheet: Spreadsheet,
  choices: ImportChoices,
): Promise<ImportPlan> {
  const { sheetNames, sheetIndex, columnNames, recognisedMapping, rows } = spreadsheet;
  const mapping =
    choices.mapping ?? (await findSavedMapping(database, orgId, columnNames)) ?? recognisedMapping;

  const lines = await readLines(rows, mapping, choices, clock.getCurrentTime());
  reportMissingReferences(lines);
  reportRepeatedVehicles(lines);

  const { duplicates, newLines } = await separateDuplicates(database, orgId, fillOrderLines(lines));
  await reportSavedOrders(database, orgId, newLines);

  const locatedLines = await locateStops(database, orgId, newLines, choices);
  const importableLines = locatedLines.filter(isImportable);
  const orders = await groupIntoOrders(
    importableLines.map((line) => ({
      ...line,
      customerName: line.customerName ?? choices.customerName,
    })),
  );
  const moves = (await mapInBatches(orders, (order) => buildMoveDrafts(order))).flat();

  return {
    sheetNames,
    sheetIndex,
    columns: describeColumns(spreadsheet, mapping),
    questions: listQuestions(
      importableLines,
      newLines.some((line) => line.needsDateOrder),
    ),
    problems: newLines.flatMap(listProblems),
    duplicates,
    moves,
    moveCount: moves.length,
    vehicleCount: importableLines.length,
  };
}
