import type {ReactNode} from 'react';
import type {IconType} from 'react-icons';
import type {Tone} from '../tone';
import styles from './Badge.module.css';

interface BadgeProps {
  tone?: Tone;
  icon?: IconType;
  children: ReactNode;
}

export function Badge({tone = 'neutral', icon: Icon, children}: BadgeProps) {
  return (
    <span className={styles.badge} data-tone={tone}>
      {Icon && <Icon size={14} />}
      {children}
    </span>
  );
}

export function IconTile({tone = 'brand', icon: Icon}: {tone?: Tone; icon: IconType}) {
  return (
    <span className={styles.iconTile} data-tone={tone}>
      <Icon size={22} />
    </span>
  );
}
