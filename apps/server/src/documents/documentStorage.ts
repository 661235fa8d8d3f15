import type { FastifyReply } from 'fastify';

import type { DocumentRow } from '../database/tables/documents';
import { buildMoveFileKey, type FileStore } from '../files/fileStore';

export const PDF_CONTENT_TYPE = 'application/pdf';

/** Every rendering has its own id, so a stored document is never overwritten. */
export function buildDocumentKey({ moveId, id }: DocumentRow): string {
  return buildMoveFileKey(moveId, `${id}.pdf`);
}

export async function readDocument(fileStore: FileStore, document: DocumentRow): Promise<Buffer> {
  const content = await fileStore.readFile(buildDocumentKey(document));
  if (!content) throw new Error(`document ${document.id} is missing from the file store`);

  return content;
}

export function setDocumentHeaders(reply: FastifyReply, { fileName }: DocumentRow): void {
  // The server builds the name from the move's reference: it holds no user's text.
  reply.type(PDF_CONTENT_TYPE).header('content-disposition', `inline; filename="${fileName}"`);
}
