import {
  createdCustomerLinkSchema,
  customerLinkSchema,
  failedEmailSchema,
  type Stop,
  stopDocumentsSchema,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { parseResponse } from './ApiError';
import { NO_CONTENT_CONFIG } from './noContentConfig';

export async function fetchDocuments(api: AxiosInstance, moveId: string) {
  const response = await api.get(`/moves/${moveId}/documents`);

  return parseResponse(stopDocumentsSchema.array(), response.data);
}

export async function issueDocument(api: AxiosInstance, stop: Stop) {
  const response = await api.post(`/moves/${stop.moveId}/stops/${stop.id}/documents`, {});

  return parseResponse(stopDocumentsSchema, response.data);
}

export async function emailDocument(
  api: AxiosInstance,
  { documentId, recipient }: { documentId: string; recipient: string },
) {
  await api.post(`/documents/${documentId}/email`, { recipient }, NO_CONTENT_CONFIG);
}

export async function dismissFailedEmail(api: AxiosInstance, documentId: string) {
  await api.delete(`/documents/${documentId}/email`, NO_CONTENT_CONFIG);
}

export async function fetchFailedEmails(api: AxiosInstance) {
  const response = await api.get('/documents/failed-emails');

  return parseResponse(failedEmailSchema.array(), response.data);
}

export async function fetchCustomerLinks(api: AxiosInstance, moveId: string) {
  return parseResponse(customerLinkSchema.array(), (await api.get(`/moves/${moveId}/links`)).data);
}

export async function createCustomerLink(api: AxiosInstance, stop: Stop) {
  const response = await api.post(`/moves/${stop.moveId}/stops/${stop.id}/links`, {});

  return parseResponse(createdCustomerLinkSchema, response.data);
}

export async function revokeCustomerLink(api: AxiosInstance, linkId: string) {
  await api.delete(`/links/${linkId}`, NO_CONTENT_CONFIG);
}
