import {convertToLondonDate, formatDate, formatHazardTypes} from '@dewmark/domain';
import {Link} from 'react-router';
import {api} from '@/api';
import {Banner} from '@/ui';

/** `caseId` is the case in the form, which is not a duplicate of itself. */
export function OpenCaseWarning({uprn, caseId}: {uprn: string; caseId: string}) {
  const {data} = api.useQuery('get', '/overview/cases', {params: {query: {view: 'open', uprn}}});
  const otherCases = data?.items.filter(({id}) => id !== caseId) ?? [];
  if (otherCases.length === 0) {
    return null;
  }
  return (
    <Banner tone="warning" title="This property already has an open case">
      <p>If this is the same problem, record a contact or a material change there instead.</p>
      {otherCases.map(({id, hazardTypes, reportedAt}) => (
        <p key={id}>
          <Link to={`/cases/${id}`}>
            {formatHazardTypes(hazardTypes)}, reported {formatDate(convertToLondonDate(reportedAt))}
          </Link>
        </p>
      ))}
    </Banner>
  );
}
