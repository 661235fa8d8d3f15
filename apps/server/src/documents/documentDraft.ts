import { hash } from 'node:crypto';

import {
  buildStopRecord,
  findStopEvent,
  listDocumentFileIds,
  type Stop,
  type StopEventType,
  type StopRecord,
} from '@tiedown/domain';

import { type Carrier, listStopVersions, type MoveEvidence } from './moveEvidence';

export interface DocumentContent {
  carrier: Carrier;
  driverName: string | undefined;
  record: StopRecord;
}

/** What a departed stop's document would be if it were issued now. */
export type DocumentDraft = ReturnType<typeof buildDraft>;

function hashJson(value: unknown): string {
  return hash('sha256', JSON.stringify(value));
}

/** Captured records cannot change after departure, so their ids stand for their content. */
function listRecordIds({ vehicles, remarks }: StopRecord): string[] {
  const reports = vehicles.flatMap(({ inspections }) => inspections.map(({ report }) => report));
  const vehicleRemarks = vehicles.flatMap((vehicle) => vehicle.remarks);

  return [...reports, ...vehicleRemarks, ...remarks].map(({ id }) => id);
}

/** A dispatcher may have recorded the departure of a dry run. */
function findDriverName({ move, drivers }: MoveEvidence, stop: Stop): string | undefined {
  const findAuthor = (type: StopEventType) =>
    drivers.find(({ id }) => id === findStopEvent(move, stop.id, type)?.authorId);

  return (findAuthor('departure') ?? findAuthor('check_in'))?.displayName;
}

function buildDraft(evidence: MoveEvidence, stop: Stop) {
  const { move, carrier, uploadedFilesById } = evidence;

  const record = buildStopRecord(move, stop);
  const driverName = findDriverName(evidence, stop);
  const content: DocumentContent = { carrier, driverName, record };

  const fileIds = listDocumentFileIds(record);
  const uploadedFileIds = fileIds.filter((id) => uploadedFilesById.has(id));
  const evidenceHash = hashJson([...listRecordIds(record), ...uploadedFileIds].sort());
  const contentHash = hashJson([content, evidenceHash]);

  const versions = listStopVersions(evidence, stop.id);
  const missingFileCount = fileIds.length - uploadedFileIds.length;

  return {
    stopId: stop.id,
    content,
    recipient: stop.contactEmail ?? move.customerEmail,
    evidenceHash,
    contentHash,
    versions,
    missingFileCount,
    isDue: missingFileCount === 0 && versions[0]?.evidenceHash !== evidenceHash,
    canIssue: versions[0]?.contentHash !== contentHash,
  };
}

/** A conflicting departure leaves its stop undeparted, so it has no draft until it is accepted. */
export function listDrafts(evidence: MoveEvidence): DocumentDraft[] {
  return evidence.move.stops
    .filter((stop) => stop.status === 'departed')
    .map((stop) => buildDraft(evidence, stop));
}
