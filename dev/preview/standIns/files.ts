import type {
  FileTransfer,
  LocalFile,
  PdfRenderer,
  TextResponse,
} from '../../../src/platform/files';
import { createRequestSignal } from './network';

interface HttpTransfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
  body?: FormData;
}

interface BlobResponse {
  status: number;
  body: Blob;
}

export function createLocalFile(content: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(content), name, mimeType: content.type };
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function sendTransfer({ url, headers, body, onProgress, ...transfer }: HttpTransfer) {
  return new Promise<BlobResponse>((resolve, reject) => {
    const signal = createRequestSignal(transfer.signal);
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).onprogress = event =>
      onProgress(event.lengthComputable ? event.loaded / event.total : 0);
    request.onload = () => resolve({ status: request.status, body: request.response });
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

async function readText({ status, body }: BlobResponse): Promise<TextResponse> {
  return { status, body: await body.text() };
}

export const fileTransfer: FileTransfer = {
  async download({ fileName, mimeType, ...request }) {
    const response = await sendTransfer(request);
    if (response.status >= 300) {
      return { errorResponse: await readText(response) };
    }
    return { file: createLocalFile(new Blob([response.body], { type: mimeType }), fileName) };
  },
  async upload({ fieldName, file, ...request }) {
    const body = new FormData();
    body.append(fieldName, await (await fetch(file.uri)).blob(), file.name);
    return readText(await sendTransfer({ ...request, body }));
  },
};

/** A page cannot make a PDF by itself, so the file holds the HTML, which the share sheet prints. */
export const pdfRenderer: PdfRenderer = {
  render: async ({ html, fileName }) =>
    createLocalFile(new Blob([html], { type: 'text/html' }), fileName),
};
