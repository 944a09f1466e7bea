import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused, type CompositeScreenProps} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import type {StackScreenProps, TabRoutes} from '../../../app/navigation/types';
import {useLayoutSize} from '../../../shared/hooks';
import {useSyncSummary} from '../../sync';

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

  // Fixed after the first pull, so that reordering the list does not change the pane's case.
  const hasCompletedPull = useSyncSummary(summary => summary.hasCompletedPull);
  const [defaultCaseId, setDefaultCaseId] = useState<string>();
  if (hasCompletedPull && defaultCaseId === undefined && firstCaseId !== undefined) {
    setDefaultCaseId(firstCaseId);
  }
  const selectedCaseId = isWide ? (openedCaseId ?? defaultCaseId ?? firstCaseId) : undefined;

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

  /** A case shown by default counts as opened once the user touches it. */
  function openDefaultCase() {
    if (selectedCaseId && !openedCaseId) {
      openCase(selectedCaseId);
    }
  }

  return {isWide, selectedCaseId, openCase, openDefaultCase};
}
