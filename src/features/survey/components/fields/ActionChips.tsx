import {Chip, Field} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import type {IconName} from '../../../../shared/components/ui';

interface ActionChipsProps {
  label: string;
  actions: readonly {label: string; icon?: IconName; onPress(): void}[];
}

/** A labelled group of chips that each add something. Renders nothing without `actions`. */
export function ActionChips({label, actions}: ActionChipsProps) {
  if (actions.length === 0) {
    return null;
  }
  return (
    <Field label={label}>
      <Row wrap role="group" aria-label={label}>
        {actions.map((action, index) => (
          <Chip key={index} {...action} />
        ))}
      </Row>
    </Field>
  );
}
