import { findStop, formatPhone } from '@tiedown/domain';

import type { DocumentRow } from '../database/tables/documents';
import { buildMessageId } from '../mail/buildMessageId';
import type { Mail } from '../mail/mailer';
import { type EmailBlock, renderEmail } from '../mail/renderEmail';
import type { DocumentDependencies } from './documentDependencies';
import { PDF_CONTENT_TYPE, readDocument } from './documentStorage';
import { joinDetails } from './formatting';
import { DOCUMENT_TITLES, PHASE_LABELS } from './labels';
import { createLink, revokeLink } from './links/customerLinks';
import { loadMoveEvidence, type MoveEvidence } from './moveEvidence';

/** Base64 adds a third, and many mail servers refuse a message over 20 MB. */
const MAX_ATTACHMENT_BYTES = 14 * 1024 * 1024;

/** States only what cannot change after departure, so a late email agrees with its document. */
function buildEmail({ move, carrier }: MoveEvidence, document: DocumentRow, access: EmailBlock) {
  const stop = findStop(move, document.stopId);
  if (!stop) throw new Error(`stop ${document.stopId} of document ${document.id} does not exist`);

  const title = [DOCUMENT_TITLES[stop.kind], move.reference].join(' ');
  const heading = document.version > 1 ? `${title} (version ${document.version})` : title;
  const rows = [
    { label: 'Carrier', value: joinDetails([carrier.name, formatPhone(carrier.supportPhone)]) },
    { label: PHASE_LABELS[stop.kind], value: joinDetails([stop.name, stop.address]) },
  ];

  return {
    subject: `${heading} from ${carrier.name}`,
    ...renderEmail({
      heading,
      blocks: [access, { type: 'details', rows }],
      footer: `${carrier.name} sent this because you are the contact for this shipment.`,
    }),
  };
}

/** Attaches the document or, if it is too large for that, links to the stop's customer page. */
export async function sendDocumentEmail(
  dependencies: DocumentDependencies,
  document: DocumentRow,
  recipient: string,
): Promise<void> {
  const { config, database, fileStore, mailer } = dependencies;
  const evidence = await loadMoveEvidence(database, document.moveId);
  const content = await readDocument(fileStore, document);

  const sendEmail = (access: EmailBlock, attachments?: Mail['attachments']) =>
    mailer.sendMail({
      ...buildEmail(evidence, document, access),
      to: recipient,
      messageId: buildMessageId(document.id, config.publicUrl),
      attachments,
    });

  if (content.length <= MAX_ATTACHMENT_BYTES) {
    const text = 'The attached PDF records each vehicle’s condition, with photos and signatures.';
    const attachment = { filename: document.fileName, contentType: PDF_CONTENT_TYPE, content };

    return sendEmail({ type: 'paragraph', text }, [attachment]);
  }

  const link = await createLink(dependencies, document);
  try {
    await sendEmail({ type: 'button', label: 'View the document and photos', url: link.url });
  } catch (error) {
    await revokeLink(dependencies, evidence.move.orgId, link.id);
    throw error;
  }
}
