import {createContext, useContext, type ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {
  LIMITED_TEXT_SCALE,
  TYPOGRAPHY,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../../theme';

const MaxTextScaleContext = createContext<number | undefined>(undefined);

/** Limits how far the system's text size enlarges text in a part that cannot scroll or reflow. */
export function LimitedTextScale({children}: {children: ReactNode}) {
  return <MaxTextScaleContext value={LIMITED_TEXT_SCALE}>{children}</MaxTextScaleContext>;
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({variant = 'body', color = 'text', align, style, ...props}: AppTextProps) {
  const colors = useColors();
  const maxTextScale = useContext(MaxTextScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxTextScale}
      {...props}
      style={[TYPOGRAPHY[variant], {color: colors[color], textAlign: align}, style]}
    />
  );
}

export function Caption(props: Omit<AppTextProps, 'variant' | 'color'>) {
  return <AppText {...props} variant="caption" color="secondaryText" />;
}
