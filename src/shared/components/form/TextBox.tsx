import {useImperativeHandle, useRef, useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {createThemedStyles, FONTS, SPACING, TOUCH_TARGET_SIZE, useColors} from '../../../theme';
import {useFocusNextInput} from '../layout';
import {InputFrame} from './Field';

export interface TextBoxHandle {
  focus(): void;
}

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextBoxHandle>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A framed text input with no visible label. Its Next key focuses the following input. */
export function TextBox({
  ref,
  hasError,
  leading,
  trailing,
  multiline,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const focusNextInput = useFocusNextInput(inputRef);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({focus: () => inputRef.current?.focus()}), []);

  const singleLineProps: TextInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextInput,
  };
  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {leading}
      <TextInput
        ref={inputRef}
        multiline={multiline}
        placeholderTextColor={colors.secondaryText}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          Boolean(leading) && styles.afterLeading,
          style,
        ]}
        {...(multiline ? {} : singleLineProps)}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.md,
      fontFamily: FONTS.regular,
      fontSize: 16,
      color: colors.text,
      // InputFrame draws the focus indicator.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {minHeight: 96, textAlignVertical: 'top'},
    afterLeading: {paddingLeft: 0},
  }),
);
