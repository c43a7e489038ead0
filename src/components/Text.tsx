import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typeScale } from '../lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
}

export function Text({ variant = 'body', color, style, ...props }: Props): ReactElement {
  const ink = color ?? (variant === 'detail' ? colors.softInk : colors.ink);
  return <NativeText style={[typeScale[variant], { color: ink }, style]} {...props} />;
}
