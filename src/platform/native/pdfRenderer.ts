import ReactNativeBlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../files';
import { prepareExportPath, toFileUri } from './localFiles';

// iOS only. Its defaults are a cream page, 10-point margins and no CSS backgrounds.
const PAGE_OPTIONS = { bgColor: '#FFFFFF', padding: 36, shouldPrintBackgrounds: true };

export const pdfRenderer: PdfRenderer = {
  async render({ html, fileName }) {
    const name = fileName.endsWith('.pdf') ? fileName : `${fileName}.pdf`;
    // Android appends random digits to a requested file name, so the file is renamed afterwards.
    const { filePath } = await generatePDF({ html, ...PAGE_OPTIONS });
    const path = await prepareExportPath(name);
    await ReactNativeBlobUtil.fs.mv(filePath, path);
    return { uri: toFileUri(path), name, mimeType: 'application/pdf' };
  },
};
