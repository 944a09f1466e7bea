import {buildTimeline, splitAddress} from '@dewmark/domain';
import {useMemo} from 'react';
import type {StackScreenProps} from '../../../app/navigation/types';
import type {CaseDetail} from '../../../services/session';
import {Screen, ScreenHeader} from '../../../shared/components/layout';
import {CaseLoader} from '../../casework';
import {ListWithSidebar} from '../components/ListWithSidebar';
import {ShareReportButton} from '../components/ShareReportButton';
import {TimelineRow} from '../components/timeline/TimelineRow';
import {VerificationCard} from '../components/VerificationCard';
import {useHeldEntries} from '../hooks/useHeldEntries';
import {useVerifyChain} from '../hooks/useVerifyChain';

function AuditBody({caseDetail}: {caseDetail: CaseDetail}) {
  const {id, uprn, chain} = caseDetail;
  const entries = useMemo(() => buildTimeline(caseDetail), [caseDetail]);
  const verification = useVerifyChain(caseDetail);
  // Held seals count too: a chain that the server has emptied must still be verifiable.
  const {data: heldEntries = []} = useHeldEntries(uprn);
  const hasSeals = chain.length > 0 || heldEntries.length > 0;
  return (
    <ListWithSidebar
      sidebar={<VerificationCard hasSeals={hasSeals} verification={verification} />}
      rows={entries}
      renderRow={(entry, index) => (
        <TimelineRow caseId={id} entry={entry} isLast={index === entries.length - 1} />
      )}
    />
  );
}

export function AuditScreen({navigation, route}: StackScreenProps<'Audit'>) {
  return (
    <Screen>
      <CaseLoader
        caseId={route.params.caseId}
        fallbackHeader={<ScreenHeader title="Audit" onNavigateBack={navigation.goBack} />}>
        {caseDetail => (
          <>
            <ScreenHeader
              title={`Audit · ${splitAddress(caseDetail.address).firstLine}`}
              subtitle={`UPRN ${caseDetail.uprn}`}
              onNavigateBack={navigation.goBack}>
              <ShareReportButton
                survey={caseDetail.surveys.filter(survey => survey.isNewestVersion).at(-1)}
              />
            </ScreenHeader>
            <AuditBody caseDetail={caseDetail} />
          </>
        )}
      </CaseLoader>
    </Screen>
  );
}
