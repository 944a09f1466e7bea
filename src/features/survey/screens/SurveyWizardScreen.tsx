import type {StackScreenProps} from '../../../app/navigation/types';
import {Screen} from '../../../shared/components/layout';
import {CurrentStep} from '../components/wizard/CurrentStep';
import {DraftUnavailable} from '../components/wizard/DraftUnavailable';
import {SaveErrorBanner} from '../components/wizard/SaveErrorBanner';
import {StepIndicator} from '../components/wizard/StepIndicator';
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
            <StepIndicator />
            <SaveErrorBanner />
            <CurrentStep />
            <WizardActionBar />
          </>
        )}
      </DraftEditorContext>
    </Screen>
  );
}
