import {formatNumber} from '@dewmark/domain';
import {IoAlertCircle, IoFlash, IoPersonAdd, IoTime} from 'react-icons/io5';
import {Link} from 'react-router';
import type {Schemas} from '@/api';
import {Caption, IconTile} from '@/ui';
import styles from './Overview.module.css';

const TILES = [
  {view: 'emergency', label: 'Emergency', icon: IoFlash, tone: 'danger'},
  {view: 'overdue', label: 'Overdue', icon: IoAlertCircle, tone: 'danger'},
  {view: 'dueSoon', label: 'Due within 2 working days', icon: IoTime, tone: 'warning'},
  {view: 'unassigned', label: 'Unassigned', icon: IoPersonAdd, tone: 'neutral'},
] as const;

export function CountTiles({counts}: {counts: Schemas['Overview']['caseCounts']}) {
  return (
    <div className={styles.tiles}>
      {TILES.map(({view, label, icon, tone}) => (
        <Link key={view} className={styles.tile} to={`/cases?view=${view}`}>
          <IconTile icon={icon} tone={counts[view] > 0 ? tone : 'neutral'} />
          <span className={styles.tileText}>
            {formatNumber(counts[view])}
            <Caption>{label}</Caption>
          </span>
        </Link>
      ))}
    </div>
  );
}
