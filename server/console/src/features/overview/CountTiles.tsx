import {formatNumber} from '@dewmark/domain';
import {IoAlertCircle, IoFlash, IoPersonAdd, IoTime} from 'react-icons/io5';
import {Link} from 'react-router';
import type {Schemas} from '@/api';
import {Caption, IconTile} from '@/ui';
import styles from './Overview.module.css';

type CaseCounts = Schemas['Overview']['caseCounts'];

function listTiles(counts: CaseCounts) {
  const emergencyLabel = counts.emergency === 1 ? 'Emergency' : 'Emergencies';
  return [
    {view: 'emergency', label: emergencyLabel, icon: IoFlash, tone: 'danger'},
    {view: 'overdue', label: 'Overdue', icon: IoAlertCircle, tone: 'danger'},
    {view: 'dueSoon', label: 'Due within 2 working days', icon: IoTime, tone: 'warning'},
    {view: 'unassigned', label: 'Unassigned', icon: IoPersonAdd, tone: 'neutral'},
  ] as const;
}

export function CountTiles({counts}: {counts: CaseCounts}) {
  return (
    <div className={styles.tiles}>
      {listTiles(counts).map(({view, label, icon, tone}) => (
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
