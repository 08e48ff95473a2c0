import './systemDialog.css';

import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';

import type { ColorScheme } from '../../../mobile/src/theme';
import { useColorVariables } from './colorVariables';

interface SystemDialogProps {
  title: string;
  placement: 'center' | 'bottom';
  testId: string;
  scheme?: ColorScheme;
  onDismiss: () => void;
  children: ReactNode;
}

/** A dialog of the simulated operating system, above everything that the app draws. */
export function SystemDialog(props: SystemDialogProps): ReactElement {
  const { title, placement, testId, scheme, onDismiss, children } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const colorVariables = useColorVariables(scheme);

  useEffect(() => dialogRef.current?.showModal(), []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className={`system-dialog ${placement}`}
      style={colorVariables}
      aria-label={title}
      data-testid={testId}
      onClose={onDismiss}
      onClick={event => {
        event.stopPropagation();
        // Only the backdrop has the dialog itself as its target.
        if (event.target === event.currentTarget) onDismiss();
      }}>
      <div className="content" tabIndex={-1}>
        <h2>{title}</h2>
        {children}
      </div>
    </dialog>,
    document.body,
  );
}

/** Renders a dialog outside the app's tree, and resolves when it calls `close`. */
export async function showDialog(renderDialog: (close: () => void) => ReactElement): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  await new Promise<void>(resolve => root.render(renderDialog(() => resolve())));
  root.unmount();
  container.remove();
}
