import {SURVEY_STEP_LABELS, type SurveyStep} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../../../shared/components/ui';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors} from '../../../../theme';
import type {StepProgress} from '../../draft/steps';

const APPEARANCES = {
  current: {fill: 'brand', mark: 'onSolid', label: 'brand', icon: null},
  complete: {fill: 'brandFill', mark: 'brand', label: 'brand', icon: 'checkmark'},
  incomplete: {fill: 'warningFill', mark: 'warning', label: 'warning', icon: 'alert'},
  empty: {fill: 'neutralFill', mark: 'neutral', label: 'secondaryText', icon: null},
} as const;

const PROGRESS_SUFFIXES: Record<StepProgress, string> = {
  complete: ', done',
  incomplete: ', needs attention',
  empty: '',
};

interface StepButtonProps {
  step: SurveyStep;
  stepNumber: number;
  progress: StepProgress;
  isCurrent: boolean;
  /** Puts the label beside the circle instead of under it. */
  isInline: boolean;
  onPress(): void;
}

export function StepButton({
  step,
  stepNumber,
  progress,
  isCurrent,
  isInline,
  onPress,
}: StepButtonProps) {
  const colors = useColors();
  const {fill, mark, label, icon} = APPEARANCES[isCurrent ? 'current' : progress];
  const variant = isInline ? 'bodyStrong' : 'captionStrong';
  return (
    <Touchable
      role="tab"
      aria-label={`Step ${stepNumber}: ${SURVEY_STEP_LABELS[step]}${PROGRESS_SUFFIXES[progress]}`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.button, isInline ? styles.inline : styles.stacked]}>
      <View
        style={[styles.circle, isInline && styles.inlineCircle, {backgroundColor: colors[fill]}]}>
        {icon ? (
          <Icon name={icon} size={18} color={mark} />
        ) : (
          <AppText variant={variant} color={mark}>
            {stepNumber}
          </AppText>
        )}
      </View>
      <AppText
        variant={variant}
        color={label}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={!isInline && styles.stackedLabel}>
        {SURVEY_STEP_LABELS[step]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, alignItems: 'center'},
  inline: {flexDirection: 'row', gap: SPACING.sm},
  stacked: {flexGrow: 1, flexShrink: 1, gap: 2},
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  inlineCircle: {width: 32, height: 32},
  stackedLabel: {fontSize: 12},
});
