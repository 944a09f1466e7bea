import type {CaseEventType} from '@dewmark/domain';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  /** `caseId` selects the case that shows beside the list in a wide window. */
  Cases: {caseId?: string} | undefined;
  Map: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CaseDetail: {caseId: string};
  NewCase: undefined;
  EditCase: {caseId: string};
  /** `targetId` is the survey, milestone, work item or event that the new event is about. */
  RecordEvent: {caseId: string; eventType: CaseEventType; targetId?: string};
  WrittenSummary: {caseId: string};
  SurveyWizard: {surveyId: string};
  /** The read-only view of a finalised or sealed survey. */
  SurveyReport: {surveyId: string};
  Correction: {surveyId: string};
  Audit: {caseId: string};
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
