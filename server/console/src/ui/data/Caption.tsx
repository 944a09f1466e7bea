import type {ReactNode} from 'react';
import styles from './Caption.module.css';

/** Secondary text on a line of its own. */
export function Caption({id, children}: {id?: string; children: ReactNode}) {
  return (
    <span id={id} className={styles.caption}>
      {children}
    </span>
  );
}
