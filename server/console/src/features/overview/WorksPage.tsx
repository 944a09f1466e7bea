import {Card, Page, useCursorPagination} from '@/ui';
import {OutstandingWorks} from './OutstandingWorks';

const CASES_PER_PAGE = 20;

export function WorksPage() {
  const pagination = useCursorPagination();
  return (
    <Page
      title="Outstanding works"
      subtitle="Unfinished work on open cases, starting with the home that has the earliest target"
      backLink={{to: '/', label: 'Overview'}}>
      <Card isFlush>
        <OutstandingWorks caseCount={CASES_PER_PAGE} pagination={pagination} />
      </Card>
    </Page>
  );
}
