import {listWorkItems} from '@dewmark/domain';
import {DateField, TextField} from '../../../../shared/components/form';
import {Divider, IconCircle, ListRow} from '../../../../shared/components/ui';
import {describeWork} from '../fields/WorkItemFields';
import type {EventFieldsProps} from './types';

export function WorkProgressFields(props: EventFieldsProps<'workItemUpdated'>) {
  const {draft, input, errors, onChange} = props;
  const workItem = listWorkItems(input).find(({id}) => id === draft.workItemId);
  return (
    <>
      {workItem && (
        <>
          <ListRow
            title={workItem.description}
            subtitle={describeWork(workItem)}
            leading={<IconCircle icon="construct-outline" tone="brand" size={40} />}
          />
          <Divider />
        </>
      )}
      <TextField
        label="Contractor"
        autoCapitalize="words"
        value={draft.contractor}
        error={errors.contractor}
        onChangeText={contractor => onChange({...draft, contractor})}
      />
      <TextField
        label="Order reference"
        autoCapitalize="characters"
        autoCorrect={false}
        value={draft.orderReference}
        error={errors.orderReference}
        onChangeText={orderReference => onChange({...draft, orderReference})}
      />
      <DateField
        label="Date completed"
        hint="Leave this empty until the work is finished."
        value={draft.completedDate}
        error={errors.completedDate}
        onChange={completedDate => onChange({...draft, completedDate})}
        onClear={() => onChange({...draft, completedDate: null})}
      />
    </>
  );
}
