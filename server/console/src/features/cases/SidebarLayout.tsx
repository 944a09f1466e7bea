import type {ReactNode} from 'react';
import {Stack} from '@/ui';
import styles from './SidebarLayout.module.css';

interface SidebarLayoutProps {
  sidebar: ReactNode;
  /** Puts the sidebar above the content when there is room for only one column. */
  isSidebarFirst?: boolean;
  children: ReactNode;
}

export function SidebarLayout({sidebar, isSidebarFirst = false, children}: SidebarLayoutProps) {
  const sidebarColumn = (
    <div className={styles.sidebar}>
      <Stack>{sidebar}</Stack>
    </div>
  );
  return (
    <div className={styles.layout}>
      {isSidebarFirst && sidebarColumn}
      <Stack>{children}</Stack>
      {!isSidebarFirst && sidebarColumn}
    </div>
  );
}
