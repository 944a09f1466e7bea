import {convertToLondonDate, formatCount, formatLongDate, joinLabelParts} from '@dewmark/domain';
import {IoAdd} from 'react-icons/io5';
import {api, type Schemas} from '@/api';
import {ExportMenu, POLLING_OPTIONS, RefreshFailureBanner, useCurrentTime} from '@/features/cases';
import {HolidayCoverageBanner} from '@/features/settings';
import {SetupChecklist} from '@/features/setup';
import {Card, LinkButton, Page, QueryResult} from '@/ui';
import {ChainCheckBanner} from './ChainCheckBanner';
import {CountTiles} from './CountTiles';
import {NextDeadlinesCard} from './NextDeadlinesCard';
import {OnTimeRates} from './OnTimeRates';
import {OutstandingWorks} from './OutstandingWorks';
import styles from './Overview.module.css';
import {WeeklyChart} from './WeeklyChart';

const WORKS_CASE_COUNT = 3;

function OverviewSections({
  caseCounts,
  weeklyResults,
  kindResults,
  chainCheck,
}: Schemas['Overview']) {
  const hasChainFailure = Boolean(chainCheck?.failureCount);
  const chainCheckBanner = <ChainCheckBanner chainCheck={chainCheck} />;
  return (
    <>
      {hasChainFailure && chainCheckBanner}
      <CountTiles counts={caseCounts} />
      <div className={styles.charts}>
        <WeeklyChart weeks={weeklyResults} />
        <OnTimeRates results={kindResults} />
      </div>
      <NextDeadlinesCard />
      <Card
        title="Outstanding works"
        actions={
          <LinkButton variant="text" size="small" to="/works">
            All works
          </LinkButton>
        }
        isFlush>
        <OutstandingWorks caseCount={WORKS_CASE_COUNT} />
      </Card>
      {!hasChainFailure && chainCheckBanner}
    </>
  );
}

export function OverviewPage() {
  const today = convertToLondonDate(useCurrentTime());
  const query = api.useQuery('get', '/overview', {}, POLLING_OPTIONS);
  const openCountText = query.data ? formatCount(query.data.caseCounts.open, 'open case') : null;

  return (
    <Page
      title="Compliance overview"
      subtitle={joinLabelParts(formatLongDate(today), openCountText)}
      actions={
        <>
          <ExportMenu />
          <LinkButton variant="primary" icon={IoAdd} to="/cases/new">
            New case
          </LinkButton>
        </>
      }>
      <RefreshFailureBanner query={query} />
      <HolidayCoverageBanner />
      <SetupChecklist />
      <QueryResult query={query}>{overview => <OverviewSections {...overview} />}</QueryResult>
    </Page>
  );
}
