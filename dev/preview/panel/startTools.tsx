import { useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { getElement } from '../getElement';
import { Panel, type PanelProps } from './Panel';
import './panel.css';
import { Stage } from './Stage';

function FoldedPanel(props: PanelProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const closePanel = () => dialogRef.current?.close();
  return (
    <>
      <button
        className="panel-handle"
        aria-label="Open preview tools"
        onClick={() => dialogRef.current?.showModal()}
      />
      <dialog ref={dialogRef} className="panel-drawer" aria-label="Preview tools">
        <Panel {...props} onClose={closePanel} />
      </dialog>
    </>
  );
}

/** Shows the panel: beside the app's frame, or folded away at the edge of the app. */
export function startTools({ isFramed, ...props }: PanelProps & { isFramed: boolean }): void {
  createRoot(getElement('tools')).render(
    isFramed ? (
      <div className="workbench">
        <Stage />
        <Panel {...props} />
      </div>
    ) : (
      <FoldedPanel {...props} />
    ),
  );
}
