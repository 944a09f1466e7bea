import {
  CASE_STATUS_LABELS,
  convertToLondonDate,
  convertToLondonTime,
  formatHazardTypes,
  getMilestoneListBadge,
  joinLabelParts,
  splitAddress,
} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import type {CaseRow} from '../../../../services/session';
import {Row} from '../../../../shared/components/layout';
import {
  AppText,
  Badge,
  Caption,
  MilestoneBadge,
  SelectableCard,
} from '../../../../shared/components/ui';
import {useAccount} from '../../../auth';
import {SyncIcon} from './SyncIcon';

interface CaseCardProps {
  caseRow: CaseRow;
  now: string;
  isSelected: boolean;
  onOpenCase(caseId: string): void;
}

export function CaseCard({caseRow, now, isSelected, onOpenCase}: CaseCardProps) {
  const {user, organisation} = useAccount();
  const {id, uprn, address, hazardTypes, appointmentAt, assigneeId, nextMilestone} = caseRow;
  const assignee = organisation.members.find(member => member.id === assigneeId);
  const hasAppointmentToday =
    appointmentAt !== null && convertToLondonDate(appointmentAt) === convertToLondonDate(now);
  return (
    <SelectableCard isSelected={isSelected} onPress={() => onOpenCase(id)} style={styles.card}>
      <Row align="flex-start">
        <AppText variant="heading" numberOfLines={2} style={styles.address}>
          {splitAddress(address).firstLine}
        </AppText>
        <SyncIcon syncState={caseRow.syncState} />
      </Row>
      <Caption numberOfLines={2}>
        {joinLabelParts(`UPRN ${uprn}`, formatHazardTypes(hazardTypes))}
      </Caption>
      {user.role !== 'surveyor' && (
        <AppText variant="label" color={assignee ? 'secondaryText' : 'info'} numberOfLines={1}>
          {assignee?.displayName ?? 'Unassigned'}
        </AppText>
      )}
      <Row wrap style={styles.badges}>
        {nextMilestone ? (
          <MilestoneBadge
            kind={nextMilestone.kind}
            badge={getMilestoneListBadge(nextMilestone, now, organisation.bankHolidays)}
          />
        ) : (
          <Badge label={CASE_STATUS_LABELS[caseRow.status]} />
        )}
        {hasAppointmentToday && (
          <Badge
            label={`Today ${convertToLondonTime(appointmentAt)}`}
            tone="info"
            icon="calendar"
          />
        )}
      </Row>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  address: {flex: 1},
  badges: {marginTop: 6},
});
