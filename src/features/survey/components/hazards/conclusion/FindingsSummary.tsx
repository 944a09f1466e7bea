import {CONTEXT_FIELD_LABELS, type SurveyRecord} from '@dewmark/domain';
import {Stack} from '../../../../../shared/components/layout';
import {AppText, DetailRow, Divider} from '../../../../../shared/components/ui';
import {useDraft} from '../../../hooks/useDraft';
import {ItemRow} from '../../layout/ItemRow';
import {selectScoreRows} from '../hazardRows';

function formatShare<Item>(items: readonly Item[], isCounted: (item: Item) => boolean): string {
  return items.length === 0 ? '–' : `${items.filter(isCounted).length} of ${items.length}`;
}

function listFindings({context, rooms, readings, propertyChecks}: SurveyRecord) {
  return [
    {label: CONTEXT_FIELD_LABELS.occupantCount, value: String(context.occupantCount ?? '–')},
    {
      label: CONTEXT_FIELD_LABELS.hasVulnerableOccupant,
      value: context.hasVulnerableOccupant ? 'Yes' : 'No',
    },
    {
      label: 'Rooms with mould',
      value: formatShare(rooms, room => room.observations.some(({mould}) => mould)),
    },
    {label: 'Failed readings', value: formatShare(readings, ({pass}) => pass === false)},
    {
      label: 'Checks with a defect',
      value: formatShare(propertyChecks, ({result}) => result === 'defective'),
    },
  ];
}

/** The evidence that the surveyor weighs when choosing an outcome. */
export function FindingsSummary() {
  const findings = useDraft(({record}) => listFindings(record));
  const scoreRows = useDraft(selectScoreRows);
  return (
    <Stack>
      <AppText role="heading" variant="heading">
        What you found
      </AppText>
      <Stack gap="xs">
        {findings.map(finding => (
          <DetailRow key={finding.label} {...finding} />
        ))}
      </Stack>
      <Divider />
      <Stack gap="xs">
        {scoreRows.map(row => (
          <ItemRow key={row.id} item={row} />
        ))}
      </Stack>
    </Stack>
  );
}
