import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsShortWindow, useLayoutSize} from '../../../../shared/hooks';
import {createThemedStyles, SPACING} from '../../../../theme';
import {listStepProgress} from '../../draft/steps';
import {requireOpenDraft, useDraftEditor, useDraftState} from '../../hooks/useDraft';
import {StepButton} from './StepButton';

export function StepIndicator() {
  const styles = useStyles();
  const {openStep} = useDraftEditor();
  const isWide = useLayoutSize() === 'wide';
  const isShort = useIsShortWindow();
  // Progress validates the whole survey, so it is refreshed on navigation and not per keystroke.
  const state = useDraftState(
    wholeState => wholeState,
    (previous, next) => previous.position === next.position,
  );
  if (isShort) {
    return null;
  }
  return (
    <View role="tablist" aria-label="Survey steps" style={[styles.bar, isWide && styles.wideBar]}>
      {listStepProgress(requireOpenDraft(state)).map(({step, progress}, index) => (
        <Fragment key={step}>
          {isWide && index > 0 && <View style={styles.connector} />}
          <StepButton
            step={step}
            stepNumber={index + 1}
            progress={progress}
            isCurrent={step === state.position.step}
            isInline={isWide}
            onPress={() => openStep(step)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      paddingVertical: 6,
      backgroundColor: colors.surface,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    wideBar: {gap: SPACING.md, paddingHorizontal: SPACING.xl},
    connector: {flex: 1, height: 2, backgroundColor: colors.border},
  }),
);
