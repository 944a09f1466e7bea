import {StackActions, useNavigation} from '@react-navigation/native';
import {ScreenHeader, ScrollContent} from '../../../../shared/components/layout';
import {Button, EmptyState, LoadErrorState, SkeletonCards} from '../../../../shared/components/ui';
import type {UnavailableDraft} from '../../draft/draftSlice';
import {useDraftEditor} from '../../hooks/useDraft';

function LockedState({surveyId, correctionId}: {surveyId: string; correctionId: string | null}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="This survey has already been finalised"
      message={
        correctionId
          ? 'It can no longer be edited. Any changes that it does not include are kept in a correction.'
          : 'It can no longer be edited. To change it once it is sealed, start a correction.'
      }>
      {correctionId !== null && (
        <Button
          label="Review the correction"
          onPress={() =>
            navigation.dispatch(StackActions.replace('SurveyWizard', {surveyId: correctionId}))
          }
        />
      )}
      <Button
        label="View survey"
        variant={correctionId ? 'secondary' : 'primary'}
        onPress={() => navigation.dispatch(StackActions.replace('SurveyReport', {surveyId}))}
      />
    </EmptyState>
  );
}

/** Shown in place of the wizard while its draft is loading, or after it stops being a draft. */
export function DraftUnavailable({surveyId, draft}: {surveyId: string; draft: UnavailableDraft}) {
  const navigation = useNavigation();
  const {reloadDraft} = useDraftEditor();
  return (
    <>
      <ScreenHeader title="Survey" navigationType="close" onNavigateBack={navigation.goBack} />
      <ScrollContent>
        {draft.status === 'loading' && <SkeletonCards />}
        {draft.status === 'loadFailed' && (
          <LoadErrorState title="This survey could not be opened" onRetry={reloadDraft} />
        )}
        {draft.status === 'removed' && (
          <EmptyState
            icon="document-outline"
            tone="neutral"
            title="This draft is no longer on this device"
            message="It was discarded on another device, or its case was reassigned.">
            <Button label="Close survey" onPress={navigation.goBack} />
          </EmptyState>
        )}
        {draft.status === 'locked' && (
          <LockedState surveyId={surveyId} correctionId={draft.pendingCorrectionId} />
        )}
      </ScrollContent>
    </>
  );
}
