import {LIMITS} from '@dewmark/domain';
import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, TextField} from '../../../../shared/components/form';
import {Stack} from '../../../../shared/components/layout';
import {SPACING} from '../../../../theme';
import type {RoomChildKind} from '../../draft/surveyItems';
import {useUpdateItem} from '../../hooks/useDraft';
import {useLocationSuggestions} from '../../hooks/useLocationSuggestions';

export interface LocatedItem {
  kind: RoomChildKind;
  itemId: string;
  roomId: string;
  location: string;
}

/** A text field with a row of chips that fill it in. */
export const LocationField = memo(({kind, itemId, roomId, location: value}: LocatedItem) => {
  const updateItem = useUpdateItem(kind, itemId);
  const suggestions = useLocationSuggestions(roomId, itemId);
  return (
    <Stack gap="sm">
      <TextField
        label="Location"
        placeholder="Choose below, or type your own"
        value={value}
        maxLength={LIMITS.nameLength}
        onChangeText={location => updateItem({location})}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Suggested locations"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}>
        {suggestions.map(({location, icon}) => (
          <Chip
            key={location}
            role="radio"
            label={location}
            icon={icon}
            isSelected={location === value}
            onPress={() => updateItem({location})}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    </Stack>
  );
});

const styles = StyleSheet.create({
  // The chips scroll to the edges of the card.
  scroller: {marginHorizontal: -SPACING.lg},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  chip: {maxWidth: 280},
});
