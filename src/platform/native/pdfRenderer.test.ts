import { generatePDF } from 'react-native-html-to-pdf';
import type { BlobUtilMock } from '../../../dev/testing/createBlobUtilMock';
import { pdfRenderer } from './pdfRenderer';

jest.mock('react-native-blob-util', () =>
  require('../../../dev/testing/createBlobUtilMock').createBlobUtilMock(),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const { files } = jest.requireMock<BlobUtilMock>('react-native-blob-util');
const DOCUMENT = { html: '<p>Order</p>', fileName: 'PO-1.pdf' };

describe('pdfRenderer', () => {
  it('gives the file the requested name', async () => {
    files.set('/cache/PDF_8431.pdf', '%PDF');
    jest.mocked(generatePDF).mockResolvedValue({ filePath: '/cache/PDF_8431.pdf' });

    const { uri } = await pdfRenderer.render(DOCUMENT);

    expect(uri).toBe('file:///cache/exports/PO-1.pdf');
    expect([...files]).toEqual([['/cache/exports/PO-1.pdf', '%PDF']]);
  });

  it('rejects when the conversion fails', async () => {
    jest.mocked(generatePDF).mockRejectedValue(new Error('PDF conversion timed out'));

    await expect(pdfRenderer.render(DOCUMENT)).rejects.toThrow('timed out');
  });
});
