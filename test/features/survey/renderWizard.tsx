import type {SurveyRecord, SurveyStep} from '@dewmark/domain';
import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, screen} from '@testing-library/react-native';
import type {StackRoutes} from '../../../src/app/navigation/types';
import {SurveyWizardScreen} from '../../../src/features/survey';
import {addRequiredContent, buildCaseRecord} from '../../support/builders';
import {requireValue} from '../../support/testDevice';
import {setWindowSize} from '../../support/ui/interactions';
import {createSignedInApp, getSession} from '../../support/ui/renderApp';

const Stack = createNativeStackNavigator<StackRoutes>();
const EmptyScreen = () => null;

interface DraftOptions {
  /** Added to a draft that already has the room `bedroom` and scores for damp and mould. */
  fields?: Partial<SurveyRecord>;
  step?: SurveyStep;
}

/** Returns a signed-in app with one draft. Its stack holds the wizard between two empty screens. */
export async function createWizardApp({fields, step = 'property'}: DraftOptions = {}) {
  const app = await createSignedInApp();
  const {services, sessionManager} = app;
  const navigation = createNavigationContainerRef<StackRoutes>();

  const {cases, surveys} = app.session;
  const caseId = await cases.createCase(buildCaseRecord());
  const surveyId = await surveys.startSurvey(caseId);
  await surveys.editSurvey(surveyId, record => ({...addRequiredContent(record), ...fields}));
  await surveys.saveStep(surveyId, step);

  async function openWizard(id: string) {
    await act(async () => navigation.navigate('SurveyWizard', {surveyId: id}));
    await screen.findByLabelText('Survey steps');
  }

  async function renderWizard(id = surveyId) {
    setWindowSize('tablet');
    app.renderInSession(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={EmptyScreen} />
          <Stack.Screen name="SurveyWizard" component={SurveyWizardScreen} />
          <Stack.Screen name="SurveyReport" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await openWizard(id);
  }

  return {
    ...app,
    caseId,
    surveyId,
    navigation,
    openWizard,
    renderWizard,
    getStoredRecord: async (id = surveyId) =>
      requireValue(await getSession(sessionManager).surveys.getSurvey(id)).record,
    /** Ends the process with no lifecycle callback, starts it again and opens the draft. */
    async restartApp() {
      services.disk.dropConnections();
      screen.unmount();
      await sessionManager.close();
      await sessionManager.restoreSession();
      await renderWizard();
    },
  };
}

export async function renderDraft(options?: DraftOptions) {
  const app = await createWizardApp(options);
  await app.renderWizard();
  return app;
}
