import {Outlet} from 'react-router';
import {Page, TabLinks} from '@/ui';
import {HolidayCoverageBanner} from './HolidayCoverageBanner';
import styles from './Settings.module.css';

const TABS = [
  {to: '/settings', label: 'Organisation'},
  {to: '/settings/clocks', label: 'Clocks'},
  {to: '/settings/holidays', label: 'Bank holidays'},
  {to: '/settings/sso', label: 'Single sign-on'},
  {to: '/settings/log', label: 'Change log'},
];

export function SettingsPage() {
  return (
    <div className={styles.page}>
      <Page title="Settings" subtitle="Changes reach each device at its next sync">
        <TabLinks label="Settings" links={TABS} />
        <HolidayCoverageBanner />
        <Outlet />
      </Page>
    </div>
  );
}
