import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';
import type {SurveyEdit} from '../../draft/surveyEdits';
import {useDeleteWithUndo} from '../../hooks/useDeleteWithUndo';

/** Applies `edit` without a question, and offers to undo it. */
export function DeleteButton({itemName, edit}: {itemName: string; edit: SurveyEdit}) {
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <View style={styles.container}>
      <IconButton
        icon="trash-outline"
        label={`Delete ${itemName}`}
        color="secondaryText"
        onPress={() => deleteWithUndo(itemName, edit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the edge of the fields below.
  container: {marginRight: -SPACING.md},
});
