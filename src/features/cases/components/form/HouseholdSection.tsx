import {VULNERABILITY_LABELS} from '@dewmark/domain';
import {Controller} from 'react-hook-form';
import {buildOptions, FormTextField, MultipleChoiceField} from '../../../../shared/components/form';
import {Card} from '../../../../shared/components/ui';
import type {CaseFormState} from '../../hooks/useCaseForm';

const VULNERABILITY_OPTIONS = buildOptions(VULNERABILITY_LABELS);

export function HouseholdSection({form: {control}}: {form: CaseFormState}) {
  return (
    <Card title="Household" subtitle="Optional">
      <FormTextField
        control={control}
        name="tenantName"
        label="Tenant name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField control={control} name="tenantPhone" label="Tenant phone" inputMode="tel" />
      <Controller
        control={control}
        name="vulnerabilities"
        render={({field}) => (
          <MultipleChoiceField
            label="Vulnerabilities"
            options={VULNERABILITY_OPTIONS}
            values={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
}
