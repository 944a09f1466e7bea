import {describeRange, isInRange, parseDecimal, type NumberRange} from '@dewmark/domain';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, FONTS, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {AppText, Caption, Touchable} from '../ui';
import type {FieldProps} from './Field';
import type {TextBoxHandle} from './TextBox';
import {TextField} from './TextField';

/** Matches text such as "-" or "0." that further digits can turn into a valid number. */
const INCOMPLETE_NUMBER_PATTERN = /^-?0*[.,]?0*$/;

interface NumberFieldProps extends FieldProps {
  value: number | null;
  range: NumberRange;
  unit?: string;
  /** Receives null while the text is empty, not a number or outside `range`. */
  onChange(value: number | null): void;
}

function parseValueInRange(text: string, range: NumberRange): number | null {
  const value = parseDecimal(text);
  return value !== null && isInRange(value, range) ? value : null;
}

/** A decimal input. It has a sign key when `range` allows negatives, as keypads may lack one. */
export function NumberField({
  value,
  range,
  unit = '',
  onChange,
  error,
  ...fieldProps
}: NumberFieldProps) {
  const styles = useStyles();
  const inputRef = useRef<TextBoxHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);

  // The typed text shows for as long as it still represents `value`, so "12," is not reformatted.
  const isTypedTextCurrent = typedText !== null && parseValueInRange(typedText, range) === value;
  const text = isTypedTextCurrent ? typedText : String(value ?? '');
  const isIncomplete = isFocused && INCOMPLETE_NUMBER_PATTERN.test(text);
  const isInvalid = value === null && text !== '' && !isIncomplete;

  function changeText(nextText: string) {
    setTypedText(nextText);
    onChange(parseValueInRange(nextText, range));
  }

  function toggleSign() {
    changeText(text.startsWith('-') ? text.slice(1) : `-${text}`);
    inputRef.current?.focus();
  }

  return (
    <TextField
      {...fieldProps}
      ref={inputRef}
      value={text}
      error={isInvalid ? describeRange(range, unit) : error}
      inputMode={range.isInteger ? 'numeric' : 'decimal'}
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={styles.input}
      leading={
        range.min < 0 && (
          <Touchable
            aria-label="Plus or minus"
            accessibilityHint={fieldProps.label}
            tabIndex={-1}
            onPress={toggleSign}
            style={styles.signButton}>
            <View style={styles.signKey}>
              <AppText variant="bodyStrong" color="neutral">
                ±
              </AppText>
            </View>
          </Touchable>
        )
      }
      trailing={unit !== '' && <Caption style={styles.unit}>{unit}</Caption>}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    input: {fontFamily: FONTS.semibold, fontSize: 17},
    signButton: {
      minWidth: TOUCH_TARGET_SIZE,
      minHeight: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    signKey: {
      paddingHorizontal: 10,
      paddingVertical: 2,
      borderRadius: 6,
      backgroundColor: colors.neutralFill,
    },
    unit: {paddingRight: SPACING.md},
  }),
);
