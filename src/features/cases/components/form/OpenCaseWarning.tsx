import {convertToLondonDate, formatDate, parseUprn} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../../../shared/components/ui';
import {useCasesAtProperty} from '../../hooks/propertyQueries';

export function OpenCaseWarning({caseId, uprnText}: {caseId: string; uprnText: string}) {
  const navigation = useNavigation();
  const parsedUprn = parseUprn(uprnText);
  const otherCases = useCasesAtProperty(parsedUprn.isValid ? parsedUprn.uprn : null, caseId);
  const openCase = otherCases.find(({status}) => status !== 'closed');
  if (!openCase) {
    return null;
  }
  const reportDate = formatDate(convertToLondonDate(openCase.reportedAt));
  return (
    <Banner
      tone="warning"
      title="This property already has an open case"
      message={`It was reported on ${reportDate}. Save this one only if it is a different problem.`}
      action={{
        label: 'View the open case',
        onPress: () => navigation.navigate('CaseDetail', {caseId: openCase.id}),
      }}
    />
  );
}
