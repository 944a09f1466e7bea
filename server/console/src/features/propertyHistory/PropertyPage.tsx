import {formatPosition, joinLabelParts, splitAddress} from '@dewmark/domain';
import {useQuery} from '@tanstack/react-query';
import {IoAdd} from 'react-icons/io5';
import {useParams} from 'react-router';
import {hasErrorCode, httpClient, type Schemas} from '@/api';
import {SidebarLayout} from '@/features/cases';
import {VerificationCard} from '@/features/surveys';
import {Banner, Card, DescriptionList, LinkButton, NotFoundState, Page, QueryResult} from '@/ui';
import {PropertyCasesCard} from './PropertyCasesCard';
import {SealsCard} from './SealsCard';

/** The API's largest page. */
const MAX_CASE_COUNT = 500;

interface PropertyHistory {
  /** Undefined when the UPRN is not in the register, which a case does not require. */
  registerEntry: Schemas['Property'] | undefined;
  cases: Schemas['CaseRow'][];
}

async function fetchRegisterEntry(uprn: string) {
  try {
    return (await httpClient.GET('/properties/{uprn}', {params: {path: {uprn}}})).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return undefined;
    }
    throw error;
  }
}

async function fetchPropertyHistory(uprn: string): Promise<PropertyHistory> {
  const query = {
    uprn,
    view: 'all',
    sort: 'reportedAt',
    direction: 'descending',
    limit: MAX_CASE_COUNT,
  } as const;
  const [registerEntry, {data}] = await Promise.all([
    fetchRegisterEntry(uprn),
    httpClient.GET('/overview/cases', {params: {query}}),
  ]);
  return {registerEntry, cases: data?.items ?? []};
}

function PropertyView({registerEntry, cases}: PropertyHistory) {
  const property = registerEntry ?? cases[0];
  if (!property) {
    return <NotFoundState />;
  }

  const {uprn, address, lat, lng} = property;
  const {firstLine, locality} = splitAddress(address);
  const details = [
    {label: 'Open cases', value: cases.filter(({status}) => status !== 'closed').length},
    {label: 'All cases', value: cases.length},
    {label: 'Map pin', value: lat === null || lng === null ? 'None' : formatPosition({lat, lng})},
  ];
  return (
    <Page
      title={firstLine}
      subtitle={joinLabelParts(locality, `UPRN ${uprn}`)}
      backLink={{to: '/properties', label: 'Properties'}}
      actions={
        <LinkButton variant="primary" icon={IoAdd} to={`/cases/new?uprn=${uprn}`}>
          New case
        </LinkButton>
      }>
      {!registerEntry && (
        <Banner tone="info">
          This UPRN is not in the property register, so its address comes from its latest case.
        </Banner>
      )}
      <SidebarLayout
        sidebar={
          <>
            <Card title="Property">
              <DescriptionList items={details} />
            </Card>
            <VerificationCard key={uprn} uprn={uprn} />
          </>
        }>
        <PropertyCasesCard cases={cases} />
        <SealsCard uprn={uprn} />
      </SidebarLayout>
    </Page>
  );
}

export function PropertyPage() {
  const {uprn = ''} = useParams();
  const query = useQuery({
    queryKey: ['propertyHistory', uprn],
    queryFn: () => fetchPropertyHistory(uprn),
  });
  return <QueryResult query={query}>{history => <PropertyView {...history} />}</QueryResult>;
}
