import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {SPACING} from '../../../theme';
import {useContentInsets} from '../../hooks/useContentInsets';
import {useScreenPadding} from '../../hooks/useLayoutSize';
import {FocusOrderProvider} from './FocusOrder';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Centres the content in a window that is wider than this. */
  maxWidth?: number;
}

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({
  maxWidth,
  contentContainerStyle,
  children,
  ...props
}: ScrollContentProps) {
  const padding = useScreenPadding();
  const paddingBottom = padding + useContentInsets().bottom;
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {padding, paddingBottom, maxWidth},
        contentContainerStyle,
      ]}
      {...props}>
      <FocusOrderProvider>{children}</FocusOrderProvider>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, width: '100%', alignSelf: 'center', gap: SPACING.lg},
});
