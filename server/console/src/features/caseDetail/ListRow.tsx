import type {ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {Caption, IconTile, Row, type Tone} from '@/ui';
import styles from './CaseDetail.module.css';

interface ListRowProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  caption: string;
  /** Badges and buttons, at the end of the row. */
  children?: ReactNode;
}

export function ListRow({icon, tone, title, caption, children}: ListRowProps) {
  return (
    <div className={styles.row} role="group" aria-label={title}>
      <IconTile icon={icon} tone={tone} />
      <div className={styles.rowBody}>
        <div className={styles.rowText}>
          <strong>{title}</strong>
          <Caption>{caption}</Caption>
        </div>
        {children && <Row>{children}</Row>}
      </div>
    </div>
  );
}
