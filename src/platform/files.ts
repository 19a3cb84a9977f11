export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PdfRenderer {
  render(document: { html: string; fileName: string }): Promise<LocalFile>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also if the user cancels. */
  shareFile(file: LocalFile): Promise<void>;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is between 0 and 1, and 0 while the total size is unknown. */
  onProgress(fraction: number): void;
}

export interface DownloadRequest extends TransferRequest {
  fileName: string;
  mimeType: string;
}

interface UploadRequest extends TransferRequest {
  fieldName: string;
  file: LocalFile;
}

export interface TextResponse {
  status: number;
  body: string;
}

type DownloadResult = { file: LocalFile } | { errorResponse: TextResponse };

/** Both methods resolve for every HTTP status, and reject on a network failure or an abort. */
export interface FileTransfer {
  download(request: DownloadRequest): Promise<DownloadResult>;
  /** Sends a multipart POST. */
  upload(request: UploadRequest): Promise<TextResponse>;
}
