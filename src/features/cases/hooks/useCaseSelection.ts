import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused, type CompositeScreenProps} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import type {StackScreenProps, TabRoutes} from '../../../app/navigation/types';
import {useLayoutSize} from '../../../shared/hooks';

export type CasesScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, 'Cases'>,
  StackScreenProps<'Tabs'>
>;

/** A case opens beside the list in a wide window, and as its own screen otherwise. */
export function useCaseSelection(
  {navigation, route}: CasesScreenProps,
  firstCaseId: string | undefined,
) {
  const isWide = useLayoutSize() === 'wide';
  const isFocused = useIsFocused();
  const openedCaseId = route.params?.caseId;

  // Set once, so that the pane does not switch to another case when the list is reordered.
  const [defaultCaseId, setDefaultCaseId] = useState(firstCaseId);
  if (defaultCaseId === undefined && firstCaseId !== undefined) {
    setDefaultCaseId(firstCaseId);
  }

  // Keeps the opened case in view when rotation removes the pane.
  useEffect(() => {
    if (isFocused && !isWide && openedCaseId) {
      navigation.setParams({caseId: undefined});
      navigation.navigate('CaseDetail', {caseId: openedCaseId});
    }
  }, [isFocused, isWide, openedCaseId, navigation]);

  const openCase = useCallback(
    (caseId: string) =>
      isWide ? navigation.setParams({caseId}) : navigation.navigate('CaseDetail', {caseId}),
    [isWide, navigation],
  );

  return {isWide, selectedCaseId: isWide ? (openedCaseId ?? defaultCaseId) : undefined, openCase};
}
