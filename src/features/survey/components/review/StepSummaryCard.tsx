import {formatNumber, joinLabelParts, SURVEY_STEP_LABELS} from '@dewmark/domain';
import {Button, Card, DividedList} from '../../../../shared/components/ui';
import type {OpenDraft} from '../../draft/draftSlice';
import type {ListStep} from '../../draft/steps';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';
import {ItemRow} from '../layout/ItemRow';
import type {StepListRow} from '../layout/StepList';

const MAX_ROW_COUNT = 12;

interface StepSummaryCardProps {
  step: ListStep;
  selectRows(draft: OpenDraft): StepListRow[];
}

/** Repeats a step's list. Each row opens its item in that step. */
export function StepSummaryCard({step, selectRows}: StepSummaryCardProps) {
  const {openStep} = useDraftEditor();
  const rows = useDraft(selectRows);
  const title = SURVEY_STEP_LABELS[step];
  const openList = () => openStep(step, null);
  if (rows.length === 0) {
    return (
      <Card
        title={title}
        subtitle="Nothing recorded"
        accessory={
          <Button
            label="Add"
            accessibilityLabel={`Add ${title.toLowerCase()}`}
            icon="add"
            variant="link"
            onPress={openList}
          />
        }
      />
    );
  }
  return (
    <Card title={title}>
      <DividedList>
        {rows.slice(0, MAX_ROW_COUNT).map(row => (
          <ItemRow
            key={row.id}
            item={{...row, title: joinLabelParts(row.group?.title ?? null, row.title)}}
            onPress={() => openStep(step, {itemId: row.id})}
          />
        ))}
        {rows.length > MAX_ROW_COUNT && (
          <Button
            label={`See all ${formatNumber(rows.length)}`}
            variant="link"
            onPress={openList}
          />
        )}
      </DividedList>
    </Card>
  );
}
