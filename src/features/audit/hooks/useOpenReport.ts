import {StackActions, useNavigation} from '@react-navigation/native';

/** Pushes rather than navigates, so that Back from a parent version returns to its correction. */
export function useOpenReport(): (surveyId: string) => void {
  const navigation = useNavigation();
  return surveyId => navigation.dispatch(StackActions.push('SurveyReport', {surveyId}));
}
