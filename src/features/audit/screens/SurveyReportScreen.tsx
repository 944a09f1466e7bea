import {splitAddress} from '@dewmark/domain';
import type {StackScreenProps} from '../../../app/navigation/types';
import {Screen, ScreenHeader} from '../../../shared/components/layout';
import {Button, EmptyState} from '../../../shared/components/ui';
import {ReportActions} from '../components/report/ReportActions';
import {ReportBody} from '../components/report/ReportBody';
import {ShareReportButton} from '../components/ShareReportButton';
import {SurveyLoader} from '../components/SurveyLoader';

export function SurveyReportScreen({navigation, route}: StackScreenProps<'SurveyReport'>) {
  const {surveyId} = route.params;
  return (
    <Screen>
      <SurveyLoader
        surveyId={surveyId}
        fallbackHeader={<ScreenHeader title="Report" onNavigateBack={navigation.goBack} />}>
        {({survey, caseDetail}) => (
          <>
            <ScreenHeader
              title={`Report · ${splitAddress(caseDetail.address).firstLine}`}
              subtitle={`UPRN ${caseDetail.uprn}`}
              onNavigateBack={navigation.goBack}>
              <ShareReportButton survey={survey} />
            </ScreenHeader>
            {survey.status === 'draft' ? (
              <EmptyState
                icon="create-outline"
                tone="warning"
                title="This survey is a draft again"
                message="Nothing has been lost. Open it to see what needs attention, then finalise it again.">
                <Button
                  label="Open draft"
                  onPress={() => navigation.replace('SurveyWizard', {surveyId})}
                />
              </EmptyState>
            ) : (
              <>
                <ReportBody survey={survey} caseDetail={caseDetail} />
                <ReportActions survey={survey} caseDetail={caseDetail} />
              </>
            )}
          </>
        )}
      </SurveyLoader>
    </Screen>
  );
}
