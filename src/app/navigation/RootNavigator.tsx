import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AuditScreen, CorrectionScreen, SurveyReportScreen} from '../../features/audit';
import {CaseDetailScreen, EditCaseScreen, NewCaseScreen} from '../../features/cases';
import {RecordEventScreen, WrittenSummaryScreen} from '../../features/casework';
import {SurveyWizardScreen} from '../../features/survey';
import {useColors, useIsDarkMode} from '../../theme';
import {MainTabs} from './MainTabs';
import type {StackRoutes} from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const {brand, background, surface, text, border, danger} = useColors();
  return {
    dark: useIsDarkMode(),
    colors: {primary: brand, background, card: surface, text, border, notification: danger},
    fonts: DefaultTheme.fonts,
  };
}

export function RootNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
        <Stack.Screen name="SurveyReport" component={SurveyReportScreen} />
        <Stack.Screen name="Audit" component={AuditScreen} />
        {/* These hold unsaved input, and a swipe back would bypass DiscardChangesGuard. */}
        <Stack.Screen
          name="WrittenSummary"
          component={WrittenSummaryScreen}
          options={{gestureEnabled: false}}
        />
        <Stack.Group screenOptions={{animation: 'slide_from_bottom', gestureEnabled: false}}>
          <Stack.Screen name="NewCase" component={NewCaseScreen} />
          <Stack.Screen name="EditCase" component={EditCaseScreen} />
          <Stack.Screen name="RecordEvent" component={RecordEventScreen} />
          <Stack.Screen name="SurveyWizard" component={SurveyWizardScreen} />
          <Stack.Screen name="Correction" component={CorrectionScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
