import {
  CASE_STATUS_LABELS,
  convertToLondonDate,
  formatDate,
  formatHazardTypes,
  type CaseRecord,
} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Badge, Card, DividedList, Touchable} from '../../../../shared/components/ui';
import {useCasesAtProperty} from '../../hooks/propertyQueries';
import {StatusRow} from './StatusRow';

export function OtherCasesCard({caseRecord}: {caseRecord: CaseRecord}) {
  const navigation = useNavigation();
  const otherCases = useCasesAtProperty(caseRecord.uprn, caseRecord.id);
  if (otherCases.length === 0) {
    return null;
  }
  return (
    <Card title="Other cases at this property">
      <DividedList>
        {otherCases.map(({id, hazardTypes, reportedAt, status}) => (
          <Touchable
            key={id}
            onPress={() => navigation.dispatch(StackActions.push('CaseDetail', {caseId: id}))}>
            <StatusRow
              title={formatHazardTypes(hazardTypes)}
              caption={`Reported ${formatDate(convertToLondonDate(reportedAt))}`}
              badge={
                <Badge
                  label={CASE_STATUS_LABELS[status]}
                  tone={status === 'closed' ? 'neutral' : 'info'}
                />
              }
            />
          </Touchable>
        ))}
      </DividedList>
    </Card>
  );
}
