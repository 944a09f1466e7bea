import {SURVEY_STEP_LABELS} from '@dewmark/domain';
import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {ActionBar} from '../../../../shared/components/layout';
import {Banner, Button} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';
import {getAdjacentStep} from '../../draft/steps';
import {useBackAction} from '../../hooks/useBackAction';
import {useDraftEditor, useDraftState} from '../../hooks/useDraft';
import {useFinalise} from '../../hooks/useFinalise';
import {PinnedNotice} from '../layout/PinnedNotice';

function NavigationBar(mainButtonProps: ComponentProps<typeof Button>) {
  const isCompact = useLayoutSize() === 'compact';
  const backAction = useBackAction();
  return (
    <ActionBar>
      {backAction && (
        <Button
          label={backAction.label}
          icon="chevron-back"
          variant="secondary"
          onPress={backAction.goBack}
          style={isCompact && styles.compactBack}
        />
      )}
      <Button {...mainButtonProps} style={isCompact ? styles.compactMain : styles.main} />
    </ActionBar>
  );
}

function FinaliseBar() {
  const {finaliseSurvey, isEnabled, isPending, problem} = useFinalise();
  return (
    <>
      {problem !== null && (
        <PinnedNotice>
          <Banner tone="danger" title="This survey cannot be finalised yet" message={problem} />
        </PinnedNotice>
      )}
      <NavigationBar
        label="Finalise"
        icon="lock-closed-outline"
        isDisabled={!isEnabled}
        isLoading={isPending}
        onPress={finaliseSurvey}
      />
    </>
  );
}

export function WizardActionBar() {
  const {openStep} = useDraftEditor();
  const nextStep = useDraftState(({position}) => getAdjacentStep(position.step, 1));
  if (!nextStep) {
    return <FinaliseBar />;
  }
  return (
    <NavigationBar
      label={`Next: ${SURVEY_STEP_LABELS[nextStep]}`}
      trailingIcon="chevron-forward"
      onPress={() => openStep(nextStep)}
    />
  );
}

const styles = StyleSheet.create({
  main: {minWidth: 220, marginLeft: 'auto'},
  compactMain: {flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm},
  compactBack: {gap: SPACING.xs, paddingLeft: SPACING.sm, paddingRight: SPACING.md},
});
