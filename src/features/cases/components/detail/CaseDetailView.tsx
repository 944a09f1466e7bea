import {StyleSheet} from 'react-native';
import type {CaseDetail} from '../../../../services/session';
import {Row, ScrollContent, Stack} from '../../../../shared/components/layout';
import {AppText, Card} from '../../../../shared/components/ui';
import {useCaseInput} from '../../../casework';
import {CasePinCard} from '../../../map';
import {useCaseActions} from '../../hooks/useCaseActions';
import {CaseActionBar} from './CaseActionBar';
import {CaseHeading} from './CaseHeading';
import {CaseNotices} from './CaseNotices';
import {ContactLogCard} from './ContactLogCard';
import {HouseholdCard} from './HouseholdCard';
import {MilestonesCard} from './MilestonesCard';
import {NextActionCard} from './NextActionCard';
import {OtherCasesCard} from './OtherCasesCard';
import {QuickActions} from './QuickActions';
import {SurveysCard} from './SurveysCard';
import {VisitCard} from './VisitCard';
import {WorkItemsCard} from './WorkItemsCard';

/** The body and action bar of Case detail, as a screen or as the pane beside the list. */
export function CaseDetailView({caseDetail}: {caseDetail: CaseDetail}) {
  const input = useCaseInput(caseDetail);
  const actions = useCaseActions(input);
  const {nextAction} = actions;
  return (
    <>
      <ScrollContent>
        <CaseHeading input={input} actions={actions} />
        <CaseNotices input={input} actions={actions} />
        <Row wrap gap="lg" align="flex-start">
          <Stack gap="lg" style={styles.mainColumn}>
            <Stack gap="sm">
              {nextAction && <NextActionCard nextAction={nextAction} actions={actions} />}
              <QuickActions input={input} actions={actions} />
            </Stack>
            <MilestonesCard input={input} />
            <SurveysCard input={input} actions={actions} />
            <WorkItemsCard input={input} actions={actions} />
            <OtherCasesCard caseRecord={caseDetail} />
          </Stack>
          <Stack gap="lg" style={styles.sideColumn}>
            <CasePinCard caseDetail={caseDetail} />
            {caseDetail.reportedProblem !== '' && (
              <Card title="Reported problem">
                <AppText selectable>{caseDetail.reportedProblem}</AppText>
              </Card>
            )}
            <HouseholdCard caseRecord={caseDetail} />
            <VisitCard caseRecord={caseDetail} />
            <ContactLogCard input={input} actions={actions} />
          </Stack>
        </Row>
      </ScrollContent>
      <CaseActionBar input={input} actions={actions} />
    </>
  );
}

// The columns wrap on their own width, because the pane can be narrow in a wide window.
const styles = StyleSheet.create({
  mainColumn: {flexGrow: 3, flexShrink: 1, flexBasis: 360},
  sideColumn: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
});
