import type {ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {IoAlertCircle, IoCheckmarkCircle, IoInformationCircle, IoWarning} from 'react-icons/io5';
import styles from './Banner.module.css';

const ICONS = {
  info: IoInformationCircle,
  success: IoCheckmarkCircle,
  warning: IoWarning,
  danger: IoAlertCircle,
};

interface BannerProps {
  tone: keyof typeof ICONS;
  icon?: IconType;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Banner({tone, icon: Icon = ICONS[tone], title, action, children}: BannerProps) {
  return (
    <div className={styles.banner} data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <div className={styles.message}>
        <Icon size={20} />
        <div>
          {title && <p className={styles.title}>{title}</p>}
          {children}
        </div>
      </div>
      {action}
    </div>
  );
}
