import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type { FileTransfer } from '../files';
import { deleteFile, prepareExportPath, toFilePath, toFileUri } from './localFiles';

/** `totalBytes` is negative when the response has no Content-Length. */
function getFraction(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? Math.min(transferredBytes / totalBytes, 1) : 0;
}

/** The library resolves for every HTTP status, and rejects a request that is cancelled. */
async function sendRequest(
  signal: AbortSignal,
  startRequest: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('signal was aborted before the transfer started');
  }
  const request = startRequest();
  const cancelRequest = () => {
    request.cancel();
  };
  signal.addEventListener('abort', cancelRequest);
  try {
    return await request;
  } finally {
    signal.removeEventListener('abort', cancelRequest);
  }
}

export const fileTransfer: FileTransfer = {
  async download({ url, headers, signal, onProgress, fileName, mimeType }) {
    const path = await prepareExportPath(fileName);
    const response = await sendRequest(signal, () =>
      ReactNativeBlobUtil.config({ path })
        .fetch('GET', url, headers)
        .progress((received, total) => onProgress(getFraction(received, total))),
    );
    const { status } = response.info();
    if (status === 200) {
      return { file: { uri: toFileUri(path), name: fileName, mimeType } };
    }
    // The body of an error response is written to the file too.
    const body: string = await ReactNativeBlobUtil.fs.readFile(path, 'utf8').catch(() => '');
    await deleteFile(path);
    return { errorResponse: { status, body } };
  },

  async upload({ url, headers, signal, onProgress, fieldName, file }) {
    const field = {
      name: fieldName,
      filename: file.name,
      type: file.mimeType,
      data: ReactNativeBlobUtil.wrap(toFilePath(file.uri)),
    };
    const response = await sendRequest(signal, () =>
      ReactNativeBlobUtil.fetch(
        'POST',
        url,
        { ...headers, 'Content-Type': 'multipart/form-data' },
        [field],
      ).uploadProgress((sent, total) => onProgress(getFraction(sent, total))),
    );
    return { status: response.info().status, body: await response.text() };
  },
};
