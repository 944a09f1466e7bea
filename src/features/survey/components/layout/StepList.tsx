import {isDeepEqual} from '@dewmark/domain';
import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Stack} from '../../../../shared/components/layout';
import {AppText, SelectableCard} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';
import type {OpenDraft} from '../../draft/draftSlice';
import type {ListStep} from '../../draft/steps';
import {useDraft, useDraftEditor, useDraftState} from '../../hooks/useDraft';
import {useScrollToRow} from '../../hooks/useScrollToRow';
import {AddSheetButton, type AddSheetButtonProps} from './AddSheetButton';
import {ItemRow, type ItemSummary} from './ItemRow';
import {COLUMN_PADDING} from './StepLayout';

export interface StepListRow extends ItemSummary {
  group?: {id: string; title: string};
}

interface StepListItemProps {
  step: ListStep;
  row: StepListRow;
  isSelected: boolean;
  isFirstInGroup: boolean;
}

const StepListItem = memo(({step, row, isSelected, isFirstInGroup}: StepListItemProps) => {
  const {openStep} = useDraftEditor();
  const isCompact = useLayoutSize() === 'compact';

  return (
    <Stack gap="sm" style={styles.item}>
      {row.group && isFirstInGroup && (
        <AppText role="heading" variant="captionStrong" color="secondaryText">
          {row.group.title}
        </AppText>
      )}
      <SelectableCard
        isSelected={isSelected}
        onPress={() => openStep(step, {itemId: row.id})}
        style={styles.card}>
        <ItemRow item={row} hasChevron={isCompact} />
      </SelectableCard>
    </Stack>
  );
}, isDeepEqual);

interface StepListProps extends AddSheetButtonProps {
  step: ListStep;
  selectRows(draft: OpenDraft): StepListRow[];
}

/** A step's items. The button that adds one follows them, and stays in view when they overflow. */
export function StepList({step, selectRows, ...addButtonProps}: StepListProps) {
  const rows = useDraft(selectRows);
  const selectedId = useDraftState(({position}) => position.selections[step]?.itemId);
  const selectedRow = rows.find(({id}) => id === selectedId);
  const scrollProps = useScrollToRow(selectedRow, rows.length);
  return (
    <>
      <FlatList
        {...scrollProps}
        data={rows}
        renderItem={({item, index}) => (
          <StepListItem
            step={step}
            row={item}
            isSelected={item === selectedRow}
            isFirstInGroup={item.group?.id !== rows[index - 1]?.group?.id}
          />
        )}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
      <Stack style={styles.footer}>
        <AddSheetButton {...addButtonProps} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  rows: {...COLUMN_PADDING, paddingBottom: 0},
  item: {marginBottom: SPACING.sm},
  card: {paddingVertical: SPACING.sm},
  footer: {...COLUMN_PADDING, paddingTop: SPACING.sm},
});
