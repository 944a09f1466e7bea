import {clsx} from 'clsx';
import {type ReactNode, useId, useLayoutEffect, useRef} from 'react';
import {createPortal} from 'react-dom';
import {IoClose} from 'react-icons/io5';
import {IconButton} from '../actions/Button';
import {Caption} from '../data/Caption';
import styles from './Dialog.module.css';

export interface DialogProps {
  title: string;
  description?: ReactNode;
  size?: 'regular' | 'wide';
  actions?: ReactNode;
  /** Without it, the dialog cannot be dismissed and hides the page. */
  onClose?: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. It is a bottom sheet on a narrow screen. */
export function Dialog({title, description, size, actions, onClose, children}: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  // Closing before the element is removed makes the browser restore the previous focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className={clsx(styles.dialog, size === 'wide' && styles.wide, !onClose && styles.opaque)}
      aria-labelledby={titleId}
      onKeyDown={event => {
        // A repeated `cancel` event cannot be prevented, so Escape is handled before it fires.
        if (event.key === 'Escape') {
          event.preventDefault();
          event.stopPropagation();
          onClose?.();
        }
      }}
      onCancel={event => {
        // A file input's `cancel` event bubbles to the dialog.
        if (event.target === event.currentTarget) {
          event.preventDefault();
          onClose?.();
        }
      }}>
      <div className={styles.header}>
        <h2 id={titleId}>{title}</h2>
        {description && <Caption>{description}</Caption>}
      </div>
      <div className={styles.body}>{children}</div>
      {actions && <div className={styles.actions}>{actions}</div>}
      {/* Last in the DOM, so that the first field receives the initial focus. */}
      {onClose && (
        <IconButton className={styles.closeButton} icon={IoClose} label="Close" onClick={onClose} />
      )}
    </dialog>,
    document.body,
  );
}
