import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const FRAME_INTERVAL_MS = 150;

// Without this, the library downloads its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

async function decodeFrame(video: HTMLVideoElement): Promise<string[]> {
  const { videoWidth, videoHeight } = video;
  const context = new OffscreenCanvas(videoWidth, videoHeight).getContext('2d');
  if (!context || video.readyState < video.HAVE_CURRENT_DATA) {
    return [];
  }
  context.drawImage(video, 0, 0);
  const image = context.getImageData(0, 0, videoWidth, videoHeight);
  // Plain mode keeps the separators of GS1 and ECIA labels, as the phone's decoder does.
  const results = await readBarcodes(image, { textMode: 'Plain' });
  return results.map(result => result.text);
}

/** Shows the webcam in `video` and reports each frame's barcodes until `signal` aborts. */
export async function decodeWebcam(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onBarcodesDetected: (values: string[]) => void,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  video.srcObject = stream;
  try {
    while (!signal.aborted) {
      const values = await decodeFrame(video);
      if (values.length > 0 && !signal.aborted) {
        onBarcodesDetected(values);
      }
      await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}
