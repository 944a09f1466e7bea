import {Outlet} from 'react-router';
import {Page, TabLinks} from '@/ui';
import styles from './Integrations.module.css';

const TABS = [
  {to: '/integrations', label: 'API keys'},
  {to: '/integrations/webhooks', label: 'Webhooks'},
  {to: '/integrations/hact', label: 'HACT'},
  {to: '/integrations/edi', label: 'EDI'},
];

export function IntegrationsPage() {
  return (
    <div className={styles.page}>
      <Page title="Integrations" subtitle="Connect your housing and repairs systems">
        <TabLinks label="Integrations" links={TABS} />
        <Outlet />
      </Page>
    </div>
  );
}
