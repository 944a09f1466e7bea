import {formatCount, SAFETY_WORK_TRIGGER_LABELS, type ClockDefaults} from '@dewmark/domain';
import {Card, DetailRow, DividedList} from '../../../shared/components/ui';

export function ClockDefaultsCard({clockDefaults}: {clockDefaults: ClockDefaults}) {
  const {emergencyHours, investigateDays, summaryDays, safetyWorkDays, safetyWorkTrigger} =
    clockDefaults;
  return (
    <Card title="Clock defaults" subtitle="For new cases. Set in the web console.">
      <DividedList>
        <DetailRow label="Emergency action" value={formatCount(emergencyHours, 'hour')} />
        <DetailRow label="Investigation" value={formatCount(investigateDays, 'working day')} />
        <DetailRow label="Written summary" value={formatCount(summaryDays, 'working day')} />
        <DetailRow label="Safety work" value={formatCount(safetyWorkDays, 'working day')} />
        <DetailRow
          label="Safety work counts from"
          value={SAFETY_WORK_TRIGGER_LABELS[safetyWorkTrigger]}
        />
      </DividedList>
    </Card>
  );
}
