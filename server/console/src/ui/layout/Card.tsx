import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Caption} from '../data/Caption';
import styles from './Card.module.css';
import {Row} from './Stack';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** Removes the body's padding, so that a table reaches the card's edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({title, description, actions, isFlush = false, children}: CardProps) {
  return (
    <section className={styles.card} aria-label={title}>
      {title && (
        <header className={styles.header}>
          <div className={styles.heading}>
            <h2>{title}</h2>
            {description && <Caption>{description}</Caption>}
          </div>
          {actions && <Row>{actions}</Row>}
        </header>
      )}
      <div className={clsx(!isFlush && styles.paddedBody)}>{children}</div>
    </section>
  );
}
