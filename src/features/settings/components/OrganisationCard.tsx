import {formatDate, formatNumber} from '@dewmark/domain';
import type {Organisation} from '../../../services/session';
import {Badge, Card, DetailRow, DividedList} from '../../../shared/components/ui';
import {useServices} from '../../../shared/hooks';
import {ExternalLinkRow} from './ExternalLinkRow';

const NOT_SET = 'Not set';

/** The administrator's read-only view of the organisation's settings. */
export function OrganisationCard({organisation}: {organisation: Organisation}) {
  const {config} = useServices();
  const {contact, dutyPhone, members, bankHolidays, isSsoEnabled} = organisation;
  const lastHoliday = [...bankHolidays].sort().at(-1);
  return (
    <Card title="Organisation settings" accessory={<Badge label="Read only" icon="lock-closed" />}>
      <DividedList>
        <DetailRow
          label="Active logins"
          value={formatNumber(members.filter(member => !member.disabled).length)}
        />
        <DetailRow label="Single sign-on" value={isSsoEnabled ? 'On' : 'Off'} />
        <DetailRow label="Duty phone" value={dutyPhone || NOT_SET} />
        <DetailRow label="Contact phone" value={contact.phone || NOT_SET} />
        <DetailRow label="Contact email" value={contact.email || NOT_SET} />
        <DetailRow
          label="Bank holidays listed to"
          value={lastHoliday ? formatDate(lastHoliday) : NOT_SET}
        />
        <ExternalLinkRow
          title="Web console"
          subtitle="Change these settings and manage logins"
          url={`${config.apiBaseUrl}/console`}
        />
      </DividedList>
    </Card>
  );
}
