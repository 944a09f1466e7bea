import {CASE_EVENT_ACTION_LABELS, isMilestoneOpen} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {SurveyDetail} from '../../../../services/session';
import {ActionBar, Row} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import {useGuardedSave, useLayoutSize, useSession, useShowError} from '../../../../shared/hooks';
import {useOpenReport} from '../../hooks/useOpenReport';
import type {SurveyProps} from '../SurveyLoader';

/** Returns the one way in which the survey can be changed in its present state, if there is one. */
function useEditAction(survey: SurveyDetail, pendingCorrection: SurveyDetail | undefined) {
  const navigation = useNavigation();
  const session = useSession();
  const showError = useShowError();
  const openReport = useOpenReport();
  const surveyId = survey.id;
  const {startSave: returnToDraft} = useGuardedSave(session.surveys.returnToDraft, {
    onSuccess: () => navigation.dispatch(StackActions.replace('SurveyWizard', {surveyId})),
    onError: showError,
  });

  if (survey.status === 'finalised' || survey.status === 'sealFailed') {
    return {label: 'Return to draft', onPress: () => returnToDraft(surveyId)};
  }
  if (!survey.isNewestVersion) {
    return null;
  }
  if (!pendingCorrection) {
    return {label: 'Correction', onPress: () => navigation.navigate('Correction', {surveyId})};
  }
  if (pendingCorrection.status === 'draft') {
    return {
      label: 'Continue correction',
      onPress: () => navigation.navigate('SurveyWizard', {surveyId: pendingCorrection.id}),
    };
  }
  return {label: 'View queued correction', onPress: () => openReport(pendingCorrection.id)};
}

export function ReportActions({survey, caseDetail}: SurveyProps) {
  const navigation = useNavigation();
  const buttonStyle = useLayoutSize() === 'compact' ? styles.compactButton : styles.button;
  const editAction = useEditAction(
    survey,
    caseDetail.surveys.find(({id}) => id === survey.pendingCorrectionId),
  );
  const isSuperseded = survey.status === 'sealed' && !survey.isNewestVersion;
  const canRecordInvestigation =
    !isSuperseded &&
    caseDetail.milestones.some(
      milestone => milestone.kind === 'investigation' && isMilestoneOpen(milestone),
    );

  function openInvestigationForm() {
    navigation.navigate('RecordEvent', {
      caseId: caseDetail.id,
      eventType: 'investigationCompleted',
      targetId: survey.id,
    });
  }

  if (!editAction && !canRecordInvestigation) {
    return null;
  }
  return (
    <ActionBar>
      <Row wrap flex={1} gap="md" justify="flex-end">
        {editAction && (
          <Button
            {...editAction}
            variant={canRecordInvestigation ? 'secondary' : 'primary'}
            style={buttonStyle}
          />
        )}
        {canRecordInvestigation && (
          <Button
            label={CASE_EVENT_ACTION_LABELS.investigationCompleted}
            onPress={openInvestigationForm}
            style={buttonStyle}
          />
        )}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 200},
  compactButton: {flexGrow: 1, flexShrink: 1},
});
