import {HAZARD_LABELS, type HazardType, PRIMARY_HAZARD_TYPES} from '@dewmark/domain';
import {type ComponentProps, useState} from 'react';
import {Button, ChoiceGroup, createOptions, Row, Stack} from '@/ui';

interface HazardFieldProps extends Omit<ComponentProps<typeof ChoiceGroup>, 'type' | 'options'> {
  /** These are listed with the primary hazard types from the start. */
  initialTypes: readonly HazardType[];
}

export function HazardField({initialTypes, ...groupProps}: HazardFieldProps) {
  const [listedTypes] = useState([...PRIMARY_HAZARD_TYPES, ...initialTypes]);
  const [isExpanded, setIsExpanded] = useState(false);
  const options = createOptions(HAZARD_LABELS).filter(
    ({value}) => isExpanded || listedTypes.includes(value),
  );
  return (
    <Stack gap="xs">
      <ChoiceGroup type="checkbox" options={options} {...groupProps} />
      {!isExpanded && (
        <Row>
          <Button variant="text" size="small" onClick={() => setIsExpanded(true)}>
            More hazards
          </Button>
        </Row>
      )}
    </Stack>
  );
}
