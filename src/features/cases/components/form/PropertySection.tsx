import {MAX_UPRN_LENGTH} from '@dewmark/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {RegisteredProperty} from '../../../../services/session';
import {Field, FormTextField} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {AppText, Card, Icon} from '../../../../shared/components/ui';
import type {CaseFormState} from '../../hooks/useCaseForm';
import {OpenCaseWarning} from './OpenCaseWarning';
import {RegisterMatches} from './RegisterMatches';

export function PropertySection({form, isUprnFixed}: {form: CaseFormState; isUprnFixed: boolean}) {
  const {control, setValue} = form;
  const [caseId, uprn, address] = useWatch({control, name: ['id', 'uprn', 'address']});
  const [searchedField, setSearchedField] = useState<'uprn' | 'address' | null>(null);

  function selectProperty(property: RegisteredProperty) {
    setValue('uprn', property.uprn, {shouldDirty: true, shouldValidate: true});
    setValue('address', property.address, {shouldDirty: true, shouldValidate: true});
    setSearchedField(null);
    Keyboard.dismiss();
  }

  return (
    <Card title="Property">
      <FormTextField
        control={control}
        name="address"
        rules={{onChange: () => setSearchedField('address')}}
        label="Address"
        placeholder="Street, town, postcode"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {searchedField === 'address' && !isUprnFixed && (
        <RegisterMatches searchText={address} onSelect={selectProperty} />
      )}
      {isUprnFixed ? (
        <Field label="UPRN" hint="The UPRN cannot change once a survey is finalised.">
          <Row>
            <Icon name="lock-closed" size={16} color="secondaryText" />
            <AppText variant="bodyMedium">{uprn}</AppText>
          </Row>
        </Field>
      ) : (
        <FormTextField
          control={control}
          name="uprn"
          rules={{onChange: () => setSearchedField('uprn')}}
          label="UPRN"
          placeholder={`Up to ${MAX_UPRN_LENGTH} digits`}
          hint="Type in either field to search the property register."
          inputMode="numeric"
        />
      )}
      {searchedField === 'uprn' && <RegisterMatches searchText={uprn} onSelect={selectProperty} />}
      <OpenCaseWarning caseId={caseId} uprnText={uprn} />
    </Card>
  );
}
