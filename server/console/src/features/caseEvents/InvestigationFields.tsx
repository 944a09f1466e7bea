import {createWorkItem, OUTCOME_LABELS, TRADE_LABELS, WORK_KIND_LABELS} from '@dewmark/domain';
import {useFieldArray} from 'react-hook-form';
import {IoAdd, IoTrashOutline} from 'react-icons/io5';
import {HazardField, NULL_IF_EMPTY} from '@/features/cases';
import {
  Banner,
  bindField,
  Button,
  Caption,
  Card,
  CheckboxField,
  ChoiceGroup,
  createOptions,
  Grid,
  Row,
  SelectField,
  Stack,
  TextAreaField,
  TextField,
} from '@/ui';
import type {EventFieldsProps} from './types';

const TRADE_OPTIONS = [{value: '', label: 'Not known'}, ...createOptions(TRADE_LABELS)];

interface WorkItemFieldsProps extends Pick<EventFieldsProps, 'form'> {
  index: number;
  onRemove: () => void;
}

function WorkItemFields({form, index, onRemove}: WorkItemFieldsProps) {
  const path = `workItems.${index}` as const;
  return (
    <Card
      title={`Work item ${index + 1}`}
      actions={
        <Button variant="text" size="small" icon={IoTrashOutline} onClick={onRemove}>
          Remove
        </Button>
      }>
      <Stack gap="md">
        <TextField label="Description" {...bindField(form, `${path}.description`)} />
        <Grid gap="md" minColumnWidthPx={180}>
          <SelectField
            label="Kind"
            options={createOptions(WORK_KIND_LABELS)}
            {...bindField(form, `${path}.kind`)}
          />
          <TextField label="Room (optional)" {...bindField(form, `${path}.roomName`)} />
          <SelectField
            label="Trade"
            options={TRADE_OPTIONS}
            {...bindField(form, `${path}.trade`, NULL_IF_EMPTY)}
          />
          <TextField
            label="Target start"
            type="date"
            {...bindField(form, `${path}.targetStartDate`, NULL_IF_EMPTY)}
          />
          <TextField
            label="Target finish"
            type="date"
            {...bindField(form, `${path}.targetFinishDate`, NULL_IF_EMPTY)}
          />
        </Grid>
      </Stack>
    </Card>
  );
}

export function InvestigationFields({form}: EventFieldsProps) {
  // The default `keyName` is "id", which would hide each work item's own id.
  const workItems = useFieldArray({control: form.control, name: 'workItems', keyName: 'key'});
  return (
    <>
      {form.getValues('surveyId') && (
        <Banner tone="info">Filled in from the survey. Check it before saving.</Banner>
      )}
      <ChoiceGroup
        label="Outcome"
        type="radio"
        hint="The judgement of the risk to this household."
        options={createOptions(OUTCOME_LABELS)}
        {...bindField(form, 'outcome')}
      />
      {form.watch('outcome') !== 'noHazard' && (
        <HazardField
          label="Hazards found"
          initialTypes={form.getValues('hazardTypes')}
          {...bindField(form, 'hazardTypes')}
        />
      )}
      <TextAreaField
        label="Findings"
        hint="The tenant reads this in the written summary."
        {...bindField(form, 'findings')}
      />
      <CheckboxField
        label="Further investigation needed"
        {...bindField(form, 'needsFurtherInvestigation')}
      />
      {workItems.fields.map(({key}, index) => (
        <WorkItemFields
          key={key}
          form={form}
          index={index}
          onRemove={() => workItems.remove(index)}
        />
      ))}
      <Row gap="md">
        <Button
          icon={IoAdd}
          onClick={() => workItems.append(createWorkItem({id: crypto.randomUUID()}))}>
          Add work item
        </Button>
        <Caption>The written summary must give a target start and finish for each item.</Caption>
      </Row>
    </>
  );
}
