import {CHECK_RESULT_LABELS, PROPERTY_CHECK_LABELS, type PropertyCheckId} from '@dewmark/domain';
import {useState} from 'react';
import {NoteField, OptionalChoiceField} from '../../../../shared/components/form';
import {Row, Stack} from '../../../../shared/components/layout';
import {Caption, Divider, IconButton} from '../../../../shared/components/ui';
import {findStoredItem} from '../../draft/surveyItems';
import {useDraft, useItem, useUpdateItem} from '../../hooks/useDraft';
import {ItemPhotos} from '../fields/ItemPhotos';
import {describePreviousText, PreviousVisit} from '../fields/PreviousVisit';

export function PropertyCheckForm({checkId}: {checkId: PropertyCheckId}) {
  const check = useItem('propertyCheck', checkId);
  const updateCheck = useUpdateItem('propertyCheck', checkId);
  const previous = useDraft(
    ({previousRecord}) =>
      previousRecord && findStoredItem(previousRecord, 'propertyCheck', checkId),
  );
  const [wasExpanded, setWasExpanded] = useState(false);
  if (!check) {
    return null;
  }
  const label = PROPERTY_CHECK_LABELS[checkId];
  const previousResult = describePreviousText(
    previous?.result && CHECK_RESULT_LABELS[previous.result],
  );
  const isExpanded =
    wasExpanded || check.result === 'defective' || check.note !== '' || check.photoIds.length > 0;

  return (
    <Stack role="group" aria-label={`${label} check`}>
      <Divider />
      <Row gap="none" align="flex-end">
        <OptionalChoiceField
          flex={1}
          label={label}
          labels={CHECK_RESULT_LABELS}
          value={check.result}
          onChange={result => updateCheck({result})}
        />
        {!isExpanded && (
          <IconButton
            icon="create-outline"
            label={`Add a note or photo: ${label}`}
            color="brand"
            onPress={() => setWasExpanded(true)}
          />
        )}
      </Row>
      {previousResult !== undefined && <Caption>{previousResult}</Caption>}
      {isExpanded && (
        <>
          <NoteField
            label="Note"
            value={check.note}
            onFocus={() => setWasExpanded(true)}
            onChangeText={note => updateCheck({note})}
          />
          <ItemPhotos kind="propertyCheck" itemId={checkId} />
          {previous && previous.photoIds.length > 0 && (
            <PreviousVisit status={null} note={previous.note} photoIds={previous.photoIds} />
          )}
        </>
      )}
    </Stack>
  );
}
