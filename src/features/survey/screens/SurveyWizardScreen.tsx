import type {StackScreenProps} from '../../../app/navigation/types';
import {Screen} from '../../../shared/components/layout';
import {LimitedTextScale} from '../../../shared/components/ui';
import {CurrentStep} from '../components/wizard/CurrentStep';
import {DraftUnavailable} from '../components/wizard/DraftUnavailable';
import {SaveErrorBanner} from '../components/wizard/SaveErrorBanner';
import {StepIndicator} from '../components/wizard/StepIndicator';
import {UnsavedEditsGuard} from '../components/wizard/UnsavedEditsGuard';
import {WizardActionBar} from '../components/wizard/WizardActionBar';
import {WizardHeader} from '../components/wizard/WizardHeader';
import {DraftEditorContext} from '../hooks/useDraft';
import {useOpenDraft} from '../hooks/useOpenDraft';

export function SurveyWizardScreen({route}: StackScreenProps<'SurveyWizard'>) {
  const {surveyId} = route.params;
  const {editor, unavailableDraft} = useOpenDraft(surveyId);
  return (
    <Screen>
      <DraftEditorContext value={editor}>
        {unavailableDraft ? (
          <DraftUnavailable surveyId={surveyId} draft={unavailableDraft} />
        ) : (
          <>
            <WizardHeader />
            <LimitedTextScale>
              <StepIndicator />
            </LimitedTextScale>
            <SaveErrorBanner />
            <CurrentStep />
            <WizardActionBar />
          </>
        )}
        <UnsavedEditsGuard status={unavailableDraft?.status ?? 'open'} />
      </DraftEditorContext>
    </Screen>
  );
}
