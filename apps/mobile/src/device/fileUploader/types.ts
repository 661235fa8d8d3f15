export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The multipart fields beside the `file` part. */
  fields: Record<string, string>;
  fileUri: string;
  mimeType: string;
  signal: AbortSignal;
  /** Receives the number of bytes written to the socket so far. */
  onProgress: (sentByteCount: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface FileUploader {
  /** Sends a multipart POST. Resolves for any HTTP status, and rejects if there is no response. */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
}
