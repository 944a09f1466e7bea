import {
  joinLabelParts,
  LIMITS,
  TRADE_LABELS,
  WORK_KIND_LABELS,
  type WorkSuggestion,
} from '@dewmark/domain';
import {
  buildOptions,
  ChoiceField,
  NoteField,
  SelectField,
  TextField,
} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';

const WHOLE_HOME_LABEL = 'Whole home';
const KIND_OPTIONS = buildOptions(WORK_KIND_LABELS);
const TRADE_OPTIONS = [{value: null, label: 'Not decided'}, ...buildOptions(TRADE_LABELS)];

export function describeWork({kind, roomName, trade}: WorkSuggestion): string {
  return joinLabelParts(
    WORK_KIND_LABELS[kind],
    roomName || WHOLE_HOME_LABEL,
    trade && TRADE_LABELS[trade],
  );
}

function buildRoomOptions(roomNames: readonly string[]) {
  return [...new Set(['', ...roomNames])].map(value => ({value, label: value || WHOLE_HOME_LABEL}));
}

interface WorkItemFieldsProps {
  workItem: WorkSuggestion;
  /** Makes Room a picker. Without a survey there are no room names, so it is a text field. */
  roomNames?: readonly string[];
  descriptionError?: string;
  onChange(changes: Partial<WorkSuggestion>): void;
}

/** The fields of a work item other than its target dates. */
export function WorkItemFields({
  workItem,
  roomNames,
  descriptionError,
  onChange,
}: WorkItemFieldsProps) {
  return (
    <>
      <NoteField
        label="Work needed"
        value={workItem.description}
        error={descriptionError}
        onChangeText={description => onChange({description})}
      />
      <ChoiceField
        label="Kind"
        hint="Safety work makes the home safe. Preventative work stops the hazard coming back."
        options={KIND_OPTIONS}
        value={workItem.kind}
        onChange={kind => onChange({kind})}
      />
      <Row gap="md" align="flex-start">
        {roomNames ? (
          <SelectField
            flex={1}
            label="Room"
            options={buildRoomOptions([...roomNames, workItem.roomName])}
            value={workItem.roomName}
            onChange={roomName => onChange({roomName})}
          />
        ) : (
          <TextField
            flex={1}
            label="Room"
            placeholder={WHOLE_HOME_LABEL}
            value={workItem.roomName}
            maxLength={LIMITS.nameLength}
            onChangeText={roomName => onChange({roomName})}
          />
        )}
        <SelectField
          flex={1}
          label="Trade"
          options={TRADE_OPTIONS}
          value={workItem.trade}
          onChange={trade => onChange({trade})}
        />
      </Row>
    </>
  );
}
