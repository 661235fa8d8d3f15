import { hash } from 'node:crypto';

import {
  buildStopRecord,
  findStopEvent,
  listDocumentFileIds,
  type Stop,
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

function buildDraft(evidence: MoveEvidence, stop: Stop) {
  const { move, carrier, drivers, uploadedFilesById } = evidence;

  const record = buildStopRecord(move, stop);
  const driverId = findStopEvent(move, stop.id, 'departure')?.authorId;
  const driverName = drivers.find(({ id }) => id === driverId)?.displayName;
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
