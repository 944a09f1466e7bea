import {HAZARD_LABELS, PRIMARY_HAZARD_TYPES, type HazardType} from '@dewmark/domain';
import {useState} from 'react';
import {
  buildOptions,
  MultipleChoiceField,
  type FieldProps,
} from '../../../../shared/components/form';
import {Stack} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';

const HAZARD_OPTIONS = buildOptions(HAZARD_LABELS);

interface HazardFieldProps extends FieldProps {
  values: readonly HazardType[];
  onChange(values: HazardType[]): void;
}

/** Shows the primary hazards and any that are selected. "More" reveals the rest. */
export function HazardField(props: HazardFieldProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const options = HAZARD_OPTIONS.filter(
    ({value}) => isExpanded || PRIMARY_HAZARD_TYPES.includes(value) || props.values.includes(value),
  );
  return (
    <Stack gap="none">
      <MultipleChoiceField {...props} options={options} />
      <Button
        label={isExpanded ? 'Fewer' : 'More'}
        accessibilityLabel={isExpanded ? 'Fewer hazards' : 'More hazards'}
        variant="link"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Stack>
  );
}
