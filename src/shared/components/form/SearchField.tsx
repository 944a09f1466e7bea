import {Keyboard, StyleSheet, View} from 'react-native';
import {SPACING} from '../../../theme';
import {Icon, IconButton} from '../ui';
import {TextBox} from './TextBox';

interface SearchFieldProps {
  /** Shown as the placeholder, for example "Search address or UPRN". */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({label, value, onChangeText}: SearchFieldProps) {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onSubmitEditing={Keyboard.dismiss}
      leading={
        <View style={styles.icon}>
          <Icon name="search-outline" color="secondaryText" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryText"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: {paddingLeft: SPACING.md, paddingRight: SPACING.sm},
});
