import type {ReactNode} from 'react';
import {IoAlertCircle} from 'react-icons/io5';
import {Caption} from '../data/Caption';
import styles from './Fields.module.css';

export interface FieldProps {
  label: string;
  hint?: ReactNode;
  /** Shown in place of `hint`. */
  error?: string;
}

export function FieldMessage({id, hint, error}: {id: string} & Omit<FieldProps, 'label'>) {
  if (error) {
    return (
      <span id={id} className={styles.error} role="alert">
        <IoAlertCircle size={16} />
        {error}
      </span>
    );
  }
  return hint ? <Caption id={id}>{hint}</Caption> : null;
}
