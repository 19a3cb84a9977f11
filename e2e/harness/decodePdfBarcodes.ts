import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Pixels per point: 216 dots per inch, about the resolution of a thermal label printer.
const RENDER_SCALE = 3;

/** Renders each page to an image and returns the text of every QR code on it. */
export async function decodePdfBarcodes(pdf: Buffer): Promise<string[]> {
  // Without this, the library downloads its decoder from a CDN.
  const decoder = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });

  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const barcodes = [];
  for (const page of document.pages()) {
    const { data, width, height } = await page.render({ scale: RENDER_SCALE, render: 'bitmap' });
    const image = { data: new Uint8ClampedArray(data), width, height, colorSpace: 'srgb' as const };
    const results = await readBarcodes(image, { formats: ['QRCode'] });
    barcodes.push(...results.map(result => result.text));
  }
  document.destroy();
  library.destroy();
  return barcodes;
}
