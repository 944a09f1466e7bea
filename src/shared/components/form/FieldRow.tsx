import {Children, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {Row, Stack} from '../layout';

interface FieldRowProps {
  /** The width that a field needs at the default text size. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Gives its fields equal widths, and wraps them when there is too little space. */
export function FieldRow({minFieldWidth = 84, children}: FieldRowProps) {
  const minWidth = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, child => (
        <Stack flex={1} style={{minWidth}}>
          {child}
        </Stack>
      ))}
    </Row>
  );
}
