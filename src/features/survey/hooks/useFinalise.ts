import {formatCount, type MissingItem} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useShowToast} from '../../../shared/components/ui';
import {useGuardedSave} from '../../../shared/hooks';
import {useDraft, useDraftEditor} from './useDraft';

/** Finalise appears where Next was, so it ignores the second half of a double tap. */
const ENABLE_DELAY_MS = 500;

function describeMissingItems([firstItem, ...otherItems]: readonly MissingItem[]): string | null {
  if (!firstItem) {
    return null;
  }
  return otherItems.length === 0
    ? `${firstItem.message}.`
    : `${firstItem.message}. See ${formatCount(otherItems.length, 'more item')} at the top.`;
}

export function useFinalise() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const {finaliseDraft} = useDraftEditor();
  const surveyId = useDraft(({record}) => record.id);
  const [isEnabled, setIsEnabled] = useState(false);
  const [missingItemsText, setMissingItemsText] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const {startSave, isSubmitted, errorMessage} = useGuardedSave<void, MissingItem[]>(
    finaliseDraft,
    {
      onSuccess(missingItems) {
        setMissingItemsText(describeMissingItems(missingItems));
        if (missingItems.length === 0) {
          // This also replaces an Undo toast, which can no longer take effect.
          showToast({message: 'Survey finalised'});
          navigation.dispatch(StackActions.replace('SurveyReport', {surveyId}));
        }
      },
    },
  );

  return {
    finaliseSurvey: startSave,
    isEnabled,
    isPending: isSubmitted && missingItemsText === null,
    problem: errorMessage ?? missingItemsText,
  };
}
