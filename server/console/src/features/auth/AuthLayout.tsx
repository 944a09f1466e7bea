import type {ReactNode} from 'react';
import {IoCloudOfflineOutline, IoShieldCheckmarkOutline, IoTimeOutline} from 'react-icons/io5';
import {Brand, Caption, DocumentTitle, Stack} from '@/ui';
import styles from './AuthLayout.module.css';

const HIGHLIGHTS = [
  {
    icon: IoTimeOutline,
    title: 'Every deadline in view',
    text: 'Investigation, written summary and safety work, counted in working days.',
  },
  {
    icon: IoCloudOfflineOutline,
    title: 'Surveys without a signal',
    text: 'Readings and photos are saved on the device and sync by themselves.',
  },
  {
    icon: IoShieldCheckmarkOutline,
    title: 'Evidence you can verify',
    text: 'Each finalised survey is sealed, so any later change shows.',
  },
];

interface AuthLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthLayout({title, description, children}: AuthLayoutProps) {
  return (
    <div className={styles.layout}>
      <DocumentTitle title={title} />
      <main className={styles.main}>
        <Stack gap="xl">
          <Brand />
          <div>
            <h1>{title}</h1>
            <p className={styles.description}>{description}</p>
          </div>
          {children}
          <Caption>Dewmark is an independent tool, not a government product.</Caption>
        </Stack>
      </main>
      <aside className={styles.panel} aria-label="About Dewmark">
        <p className={styles.tagline}>Damp, mould and hazard cases, from report to repair.</p>
        {HIGHLIGHTS.map(highlight => (
          <div key={highlight.title} className={styles.highlight}>
            <highlight.icon size={24} />
            <div>
              <strong>{highlight.title}</strong>
              <p>{highlight.text}</p>
            </div>
          </div>
        ))}
      </aside>
    </div>
  );
}
