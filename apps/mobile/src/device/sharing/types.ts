export interface SharedFile {
  uri: string;
  mimeType: string;
}

export interface SharedDownload {
  url: string;
  /** The session token, sent as a bearer header. */
  token: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

/** Each method opens the system share sheet, and resolves also if the user dismisses it. */
export interface Sharing {
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Rejects without opening the sheet if the request fails or its status is not 2xx. */
  shareDownload: (download: SharedDownload) => Promise<void>;
}
