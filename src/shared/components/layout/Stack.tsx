import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {SPACING, type SpacingName} from '../../../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName | 'none';
  flex?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
}

/** A column with a gap from the spacing scale. */
export function Stack({gap = 'md', flex, align, justify, style, ...props}: StackProps) {
  const layoutStyle = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    flex,
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layoutStyle, style]} />;
}

/** A row with a gap from the spacing scale, centred vertically by default. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...props
}: StackProps & {wrap?: boolean}) {
  return (
    <Stack {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
