import { useEffect, useRef, useState } from 'react';
import { DEVICE_SIZES, type DeviceSizeName } from '../deviceSizes';
import { getAppDocument } from './appDocument';
import './stage.css';

const SIZE_LABELS = { small: 'Small phone', phone: 'Phone', tablet: 'Tablet' };
const SIZE_NAMES = ['small', 'phone', 'tablet'] as const;
const BEZEL_WIDTH = 12;

function useElementSize() {
  const ref = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && setSize(entry.contentRect));
    if (ref.current) {
      observer.observe(ref.current);
    }
    return () => observer.disconnect();
  }, []);
  return [ref, size] as const;
}

/** The app runs in an iframe, so that it takes the device's size for its window's. */
export function Stage() {
  const [sizeName, setSizeName] = useState<DeviceSizeName>('phone');
  const [areaRef, area] = useElementSize();
  const { width, height } = DEVICE_SIZES[sizeName];
  const scale = Math.min(
    1,
    area.width / (width + 2 * BEZEL_WIDTH),
    area.height / (height + 2 * BEZEL_WIDTH),
  );

  function changeSize(name: DeviceSizeName): void {
    setSizeName(name);
    // Changing the iframe's address instead would restart the app.
    getAppDocument().documentElement.dataset.systemBars = DEVICE_SIZES[name].systemBars;
  }

  return (
    <main className="stage">
      <div className="size-picker" role="group" aria-label="Device size">
        {SIZE_NAMES.map(name => (
          <button key={name} aria-pressed={name === sizeName} onClick={() => changeSize(name)}>
            {SIZE_LABELS[name]}
          </button>
        ))}
      </div>
      <div ref={areaRef} className="stage-area">
        <div
          className="device"
          data-size={sizeName}
          style={{ padding: BEZEL_WIDTH, transform: `translate(-50%, -50%) scale(${scale})` }}
        >
          <iframe
            name="app"
            title="Stowline"
            src={`/?view=app&systemBars=${DEVICE_SIZES.phone.systemBars}`}
            width={width}
            height={height}
          />
        </div>
      </div>
    </main>
  );
}
