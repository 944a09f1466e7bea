import {StyleSheet} from 'react-native';
import {Field, type FieldProps} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {AppText, Touchable} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';

interface ScoreFieldProps extends FieldProps {
  options: readonly {score: number; label: string; description: string}[];
  value: number | null;
  onChange(score: number): void;
}

/** A grid of numbered levels, each with the description that tells it from the others. */
export function ScoreField({options, value, onChange, ...fieldProps}: ScoreFieldProps) {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Row wrap align="stretch" role="radiogroup" aria-label={fieldProps.label}>
        {options.map(({score, label, description}) => {
          const isSelected = score === value;
          return (
            <Touchable
              key={score}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(score)}
              style={[styles.option, isSelected && styles.selected]}>
              <AppText variant="bodyStrong" color={isSelected ? 'onSolid' : 'text'}>
                {score} · {label}
              </AppText>
              <AppText variant="caption" color={isSelected ? 'onSolid' : 'secondaryText'}>
                {description}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      flexBasis: '45%',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
    },
    selected: {borderColor: colors.brand, backgroundColor: colors.brand},
  }),
);
