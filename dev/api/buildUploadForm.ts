export interface Upload {
  id: string;
  moveId: string;
  content: Buffer;
}

/** Builds the body of `POST /files`. */
export function buildUploadForm({ id, moveId, content }: Upload): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append('moveId', moveId);
  form.append('file', new Blob([new Uint8Array(content)]));

  return form;
}
