import {Text, type TextProps} from 'react-native';
import {TYPOGRAPHY, useColors, type ColorName, type TextVariant} from '../../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({variant = 'body', color = 'text', align, style, ...props}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[TYPOGRAPHY[variant], {color: colors[color], textAlign: align}, style]}
    />
  );
}
