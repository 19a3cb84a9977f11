import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Shows a sheet of the simulated operating system above the app, and resolves when it closes. */
export function showSystemSheet(title: string, content: ReactNode): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-sheet';
  dialog.ariaLabel = title;
  document.body.append(dialog);

  const root = createRoot(dialog);
  root.render(
    <>
      <header>
        <h2>{title}</h2>
        <button onClick={() => dialog.close()}>Done</button>
      </header>
      {content}
    </>,
  );
  dialog.showModal();

  return new Promise(resolve => {
    dialog.onclose = () => {
      root.unmount();
      dialog.remove();
      resolve();
    };
  });
}
