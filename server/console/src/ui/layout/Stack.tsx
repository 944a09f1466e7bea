import type {CSSProperties, ReactNode} from 'react';
import styles from './Stack.module.css';

interface StackProps {
  gap?: 'xs' | 'sm' | 'md' | 'lg' | 'xl';
  children: ReactNode;
}

/** Lays out its children in a column. */
export function Stack({gap = 'lg', children}: StackProps) {
  return (
    <div className={styles.stack} style={{gap: `var(--space-${gap})`}}>
      {children}
    </div>
  );
}

interface RowProps extends StackProps {
  justify?: CSSProperties['justifyContent'];
}

/** Lays out its children in a row that wraps. */
export function Row({gap = 'sm', justify, children}: RowProps) {
  return (
    <div className={styles.row} style={{gap: `var(--space-${gap})`, justifyContent: justify}}>
      {children}
    </div>
  );
}

interface GridProps extends StackProps {
  minColumnWidthPx?: number;
}

/** Lays out its children in as many equal columns as fit. */
export function Grid({gap = 'lg', minColumnWidthPx = 220, children}: GridProps) {
  const gridTemplateColumns = `repeat(auto-fit, minmax(min(${minColumnWidthPx}px, 100%), 1fr))`;
  return (
    <div className={styles.grid} style={{gap: `var(--space-${gap})`, gridTemplateColumns}}>
      {children}
    </div>
  );
}
