import {
  BUILD_TYPE_LABELS,
  CONTEXT_FIELD_LABELS,
  HEATING_TYPE_LABELS,
  RANGES,
  VENTILATION_LABELS,
  WALL_TYPE_LABELS,
  WEATHER_LABELS,
  YEAR_BAND_LABELS,
  type PropertyContext,
} from '@dewmark/domain';
import {Field, OptionalChoiceField, Stepper, SwitchField} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {Card} from '../../../../shared/components/ui';
import {updateSection} from '../../draft/surveyEdits';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';

interface OccupantsFieldProps {
  label: string;
  value: number | null;
  onChange(value: number): void;
}

function OccupantsField({label, value, onChange}: OccupantsFieldProps) {
  const {min, max} = RANGES.occupantCount;
  return (
    <Row>
      <Field label={label}>
        <Stepper
          label="occupants"
          valueText={value === null ? 'Not set' : String(value)}
          canDecrease={value !== min}
          canIncrease={value !== max}
          onStep={direction => onChange(Math.max(min, (value ?? min) + direction))}
        />
      </Field>
    </Row>
  );
}

export function ContextForm() {
  const {editDraft} = useDraftEditor();
  const context = useDraft(({record}) => record.context);

  function bindField<Name extends keyof PropertyContext>(name: Name) {
    return {
      label: CONTEXT_FIELD_LABELS[name],
      value: context[name],
      onChange: (value: PropertyContext[Name]) =>
        editDraft(updateSection('context', {[name]: value})),
    };
  }

  return (
    <>
      <Card title="The building">
        <OptionalChoiceField {...bindField('buildType')} labels={BUILD_TYPE_LABELS} />
        <OptionalChoiceField {...bindField('yearBand')} labels={YEAR_BAND_LABELS} />
        <OptionalChoiceField {...bindField('wallType')} labels={WALL_TYPE_LABELS} />
        <OptionalChoiceField {...bindField('heatingType')} labels={HEATING_TYPE_LABELS} />
        <OptionalChoiceField {...bindField('ventilation')} labels={VENTILATION_LABELS} />
      </Card>
      <Card title="The household and the day">
        <OccupantsField {...bindField('occupantCount')} />
        <SwitchField
          {...bindField('hasVulnerableOccupant')}
          hint="For example a young child, an older person or someone with a lung condition"
        />
        <OptionalChoiceField {...bindField('weather')} labels={WEATHER_LABELS} />
      </Card>
    </>
  );
}
