import { drawingSVG, qrcode } from 'bwip-js/browser';
import { useMemo } from 'react';
import { getDevice } from '../device';
import type { SampleBarcode } from '../settings';

interface BarcodeListProps {
  barcodes: SampleBarcode[];
  onAction?(): void;
  onStatus(status: string): void;
}

/** A real symbol, so that a phone can scan it from the screen. */
function QrCode({ value }: { value: string }) {
  const svg = useMemo(() => qrcode({ bcid: 'qrcode', text: value }, drawingSVG()), [value]);
  return <img className="qr-code" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} alt="" />;
}

export function BarcodeList({ barcodes, onAction, onStatus }: BarcodeListProps) {
  function scanBarcode({ label, value }: SampleBarcode): void {
    if (getDevice().scanBarcode(value)) {
      onAction?.();
      onStatus(`Scanned ${label}`);
    } else {
      onStatus('Open the scanner in the app first.');
    }
  }

  return (
    <section>
      <h2>Sample barcodes</h2>
      {barcodes.map(barcode => (
        <button
          key={barcode.label + barcode.description}
          className="panel-row"
          onClick={() => scanBarcode(barcode)}
        >
          <QrCode value={barcode.value} />
          <span>
            <strong>{barcode.label}</strong>
            <small>{barcode.description}</small>
          </span>
        </button>
      ))}
    </section>
  );
}
