import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typeScale } from '../lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
}

// Memoised, because most of a screen's texts are the same each time that it is drawn.
export const Text = memo(function Words({
  variant = 'body',
  color,
  style,
  ...props
}: Props): ReactElement {
  const ink = color ?? (variant === 'detail' ? colors.softInk : colors.ink);
  return <NativeText style={[typeScale[variant], { color: ink }, style]} {...props} />;
});
