import type { BlobUtilMock } from '../../../dev/testing/createBlobUtilMock';
import { fileTransfer } from './fileTransfer';

jest.mock('react-native-blob-util', () =>
  require('../../../dev/testing/createBlobUtilMock').createBlobUtilMock(),
);

const { files, fetch } = jest.requireMock<BlobUtilMock>('react-native-blob-util');
const DOWNLOAD_PATH = '/cache/exports/INV-1.pdf';
const PHOTO = { uri: 'file:///documents/a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

/** Makes the next fetch a request that the test completes, once it has started. */
function mockRequest() {
  return new Promise<{
    respond(status: number, body: string): void;
    fail(error: Error): void;
    reportProgress(transferredBytes: number, totalBytes: number): void;
  }>(onStarted => {
    fetch.mockImplementationOnce(() => {
      let resolve: (response: unknown) => void;
      let reject: (error: Error) => void;
      const request = new Promise((...callbacks) => ([resolve, reject] = callbacks));
      function addProgressListener(reportProgress: () => void) {
        onStarted({
          respond: (status, body) => resolve({ info: () => ({ status }), text: () => body }),
          fail: error => reject(error),
          reportProgress,
        });
        return request;
      }
      return Object.assign(request, {
        progress: addProgressListener,
        uploadProgress: addProgressListener,
        cancel: () => reject(new Error('canceled')),
      });
    });
  });
}

function createRequestOptions(signal = new AbortController().signal) {
  return { url: 'https://stowline.example.com/file', headers: {}, signal, onProgress: jest.fn() };
}

async function startDownload({ fileName = 'INV-1.pdf', options = createRequestOptions() } = {}) {
  const request = mockRequest();
  const result = fileTransfer.download({ ...options, fileName, mimeType: 'application/pdf' });
  return { result, ...(await request) };
}

beforeEach(() => files.clear());

describe('download', () => {
  it('saves under a safe name in the cache', async () => {
    const { result, respond } = await startDownload({ fileName: 'INV 2027/1.pdf' });

    respond(200, '');

    expect(await result).toMatchObject({ file: { uri: 'file:///cache/exports/INV-2027-1.pdf' } });
  });

  it('returns an HTTP error in place of the file', async () => {
    const { result, respond } = await startDownload();
    files.set(DOWNLOAD_PATH, '{"code":"unauthorized"}');

    respond(401, '');

    expect(await result).toEqual({
      errorResponse: { status: 401, body: '{"code":"unauthorized"}' },
    });
    expect(files.has(DOWNLOAD_PATH)).toBe(false);
  });

  it('rejects on a network failure', async () => {
    const { result, fail } = await startDownload();

    fail(new Error('connection lost'));

    await expect(result).rejects.toThrow('connection lost');
  });

  it('cancels the request when the signal aborts', async () => {
    const controller = new AbortController();
    const { result } = await startDownload({ options: createRequestOptions(controller.signal) });

    controller.abort();

    await expect(result).rejects.toThrow('canceled');
  });

  it.each([
    [200, 0.25],
    [-1, 0],
  ])('reports 50 of %d bytes as %d', async (totalBytes, fraction) => {
    const options = createRequestOptions();
    const { reportProgress } = await startDownload({ options });

    reportProgress(50, totalBytes);

    expect(options.onProgress).toHaveBeenCalledWith(fraction);
  });
});

describe('upload', () => {
  it('resolves with the status and body of a rejection', async () => {
    const request = mockRequest();
    const result = fileTransfer.upload({
      ...createRequestOptions(),
      fieldName: 'file',
      file: PHOTO,
    });

    (await request).respond(413, 'too large');

    expect(await result).toEqual({ status: 413, body: 'too large' });
  });

  it('rejects when the signal has already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    const options = createRequestOptions(controller.signal);

    const result = fileTransfer.upload({ ...options, fieldName: 'file', file: PHOTO });

    await expect(result).rejects.toThrow('aborted');
  });
});
