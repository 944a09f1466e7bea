import {
  describeStartingSpread,
  formatQuantity,
  getKeys,
  getOutcomePct,
  HARM_CLASS_LABELS,
  setMostLikelyHarmClass,
  stepOutcome,
  type HarmClass,
  type HazardScore,
} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {buildOptions, ChoiceField, Stepper} from '../../../../shared/components/form';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Caption} from '../../../../shared/components/ui';
import {TOUCH_TARGET_SIZE} from '../../../../theme';
import {useUpdateItem} from '../../hooks/useDraft';
import {ValueBar} from '../layout/ValueBar';

function OutcomeRow({score, harmClass}: {score: HazardScore; harmClass: HarmClass}) {
  const updateScore = useUpdateItem('hazardScore', score.hazard);
  const label = HARM_CLASS_LABELS[harmClass];
  const outcomePct = getOutcomePct(score, harmClass);
  const valueText = formatQuantity(outcomePct, '%');
  return (
    <Row gap="md">
      <AppText style={styles.label}>{label}</AppText>
      <ValueBar fraction={outcomePct / 100} />
      <View style={styles.value}>
        {harmClass === score.mostLikelyHarmClass ? (
          <AppText variant="bodyStrong" align="center">
            {valueText} <Caption>remainder</Caption>
          </AppText>
        ) : (
          <Stepper
            label={`${label.toLowerCase()} harm`}
            valueText={valueText}
            canDecrease={stepOutcome(score, harmClass, -1) !== null}
            canIncrease={stepOutcome(score, harmClass, 1) !== null}
            onStep={direction =>
              updateScore(current => stepOutcome(current, harmClass, direction) ?? {})
            }
          />
        )}
      </View>
    </Row>
  );
}

export function OutcomeSpreadField({score}: {score: HazardScore}) {
  const updateScore = useUpdateItem('hazardScore', score.hazard);
  return (
    <>
      <Stack gap="none">
        <AppText role="heading" variant="heading">
          Spread of harm outcomes
        </AppText>
        <Caption>{describeStartingSpread(score.hazard)}</Caption>
      </Stack>
      <Stack gap="sm">
        {getKeys(HARM_CLASS_LABELS).map(harmClass => (
          <OutcomeRow key={harmClass} score={score} harmClass={harmClass} />
        ))}
      </Stack>
      <ChoiceField
        label="Most likely harm"
        options={buildOptions(HARM_CLASS_LABELS)}
        value={score.mostLikelyHarmClass}
        onChange={harmClass => updateScore(current => setMostLikelyHarmClass(current, harmClass))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: {minWidth: 72},
  value: {flexShrink: 1, minWidth: 152, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
});
