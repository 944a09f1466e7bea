import {formatNumber, LIKELIHOOD_SCALE} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Chip} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';

const GROUP_SIZE = 4;

const OPTIONS = LIKELIHOOD_SCALE.map((oneIn, index) => ({oneIn, likelihoodClass: index + 1}));

/** Whole groups wrap, so the scale has either four or eight columns. */
const OPTION_GROUPS = Array.from({length: OPTIONS.length / GROUP_SIZE}, (_, index) =>
  OPTIONS.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
);

interface LikelihoodFieldProps {
  value: number | null;
  onChange(likelihoodClass: number): void;
}

export function LikelihoodField({value, onChange}: LikelihoodFieldProps) {
  return (
    <Row wrap role="radiogroup" aria-label="Likelihood of harm" style={styles.grid}>
      {OPTION_GROUPS.map((options, index) => (
        <Row key={index} style={[styles.grid, styles.group]}>
          {options.map(({oneIn, likelihoodClass}) => (
            <Chip
              key={oneIn}
              role="radio"
              label={String(oneIn)}
              accessibilityLabel={`1 in ${formatNumber(oneIn)}`}
              isSelected={likelihoodClass === value}
              onPress={() => onChange(likelihoodClass)}
              style={styles.chip}
            />
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {gap: 6},
  group: {flexGrow: 1, flexBasis: '45%', minWidth: 212},
  chip: {flex: 1, paddingHorizontal: 0},
});
