import {StyleSheet} from 'react-native';
import {AppText, IconButton} from '../ui';
import {InputFrame} from './Field';

interface StepperProps {
  /** Names the two buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  valueText: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep(direction: -1 | 1): void;
}

export function Stepper({label, valueText, canDecrease, canIncrease, onStep}: StepperProps) {
  return (
    <InputFrame>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  value: {minWidth: 56},
});
