import type { ReactElement, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import './systemSheet.css';

interface SystemSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A modal sheet in the browser's top layer, above the app's own sheets. */
export function SystemSheet({ title, onClose, children }: SystemSheetProps): ReactElement {
  return (
    <dialog ref={openDialog} className="system-sheet" aria-label={title} onClose={onClose}>
      <h2>{title}</h2>
      {children}
    </dialog>
  );
}

/** Shows a sheet outside the app's component tree and resolves when it closes. */
export function presentSheet(title: string, content: ReactNode): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise((resolve) => {
    const removeSheet = (): void => {
      root.unmount();
      container.remove();
      resolve();
    };
    root.render(
      <SystemSheet title={title} onClose={removeSheet}>
        {content}
        <form method="dialog">
          <button>Close</button>
        </form>
      </SystemSheet>,
    );
  });
}
