import type { AxiosInstance } from 'axios';

/** Resolves to the status with which the server would answer a download of the file's thumbnail. */
export async function fetchFileStatus(api: AxiosInstance, fileId: string): Promise<number> {
  const response = await api.head(`/files/${fileId}?size=thumbnail`, { validateStatus: null });

  return response.status;
}
