import {joinLabelParts, splitAddress} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {ScreenHeader} from '../../../../shared/components/layout';
import {Badge} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import {GpsBadge} from '../../../capture';
import type {OpenDraft} from '../../draft/draftSlice';
import {SURVEY_STEPS} from '../../draft/steps';
import {useDraft, useDraftState} from '../../hooks/useDraft';
import {useSaveStatus} from '../../hooks/useSaveStatus';

const SAVE_BADGES = {
  saved: {label: 'Saved on this device', icon: 'checkmark', tone: 'neutral'},
  saving: {label: 'Saving your changes', icon: 'ellipsis-horizontal', tone: 'neutral'},
  failed: {label: 'Changes not saved', icon: 'alert-circle', tone: 'danger'},
} as const;

function getTitle({record, address}: OpenDraft): string {
  const visitName = record.previousSurveyId ? 'Revisit' : 'Survey';
  return joinLabelParts(
    record.parentId ? 'Correction' : visitName,
    splitAddress(address).firstLine,
  );
}

export function WizardHeader() {
  const isCompact = useLayoutSize() === 'compact';
  const title = useDraft(getTitle);
  const stepNumber = useDraftState(({position}) => SURVEY_STEPS.indexOf(position.step) + 1);
  const saveBadge = SAVE_BADGES[useSaveStatus()];
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={title}
      subtitle={isCompact ? saveBadge.label : `Step ${stepNumber} of ${SURVEY_STEPS.length}`}
      navigationType="close"
      onNavigateBack={() => navigation.dispatch(StackActions.pop())}>
      <GpsBadge />
      {!isCompact && <Badge {...saveBadge} />}
    </ScreenHeader>
  );
}
