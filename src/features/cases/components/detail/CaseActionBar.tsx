import {CASE_EVENT_ACTION_LABELS} from '@dewmark/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionBar, ActionSheet, Row} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';
import type {CaseSectionProps} from '../../hooks/useCaseActions';
import {buildEventActions, MILESTONE_MENU} from './eventMenus';
import {ViewAuditButton} from './ViewAuditButton';

/** A compact window has room for two buttons, so its screen header holds "View audit". */
export function CaseActionBar({input: {caseRecord}, actions}: CaseSectionProps) {
  const isCompact = useLayoutSize() === 'compact';
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const milestoneActions = buildEventActions(MILESTONE_MENU, actions);
  const isSurveyNext = actions.nextAction?.type === 'startSurvey';
  const buttonStyle = [styles.button, isCompact && styles.compactButton];

  function recordMilestone() {
    if (milestoneActions.length > 1) {
      setIsMenuOpen(true);
    } else {
      milestoneActions[0]?.onPress();
    }
  }

  return (
    <ActionBar>
      {!isCompact && <ViewAuditButton caseId={caseRecord.id} variant="secondary" />}
      <Row flex={1} gap="md" align="stretch" justify="flex-end">
        {milestoneActions.length > 0 && (
          <Button
            label="Record milestone done"
            icon={isCompact ? undefined : 'checkmark-done'}
            variant={isSurveyNext ? 'secondary' : 'primary'}
            onPress={recordMilestone}
            style={buttonStyle}
          />
        )}
        {caseRecord.status === 'closed' ? (
          <Button
            label={CASE_EVENT_ACTION_LABELS.caseReopened}
            icon="refresh"
            variant="secondary"
            onPress={() => actions.openEventForm('caseReopened')}
            style={buttonStyle}
          />
        ) : (
          <Button
            label={actions.hasDraft ? 'Continue survey' : 'Start survey'}
            icon={isCompact ? undefined : 'clipboard-outline'}
            variant={isSurveyNext ? 'primary' : 'secondary'}
            onPress={actions.startOrContinueSurvey}
            style={buttonStyle}
          />
        )}
      </Row>
      {isMenuOpen && (
        <ActionSheet
          title="Which milestone is done?"
          actions={milestoneActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: {flexShrink: 1},
  compactButton: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});
