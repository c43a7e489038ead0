// Stands in for the icon package, whose font loader would bring all of react-native-web with it.
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

interface Props extends TextProps {
  name: keyof typeof glyphs;
  color: string;
  size: number;
}

export function MaterialDesignIcons({ name, color, size, style, ...props }: Props): ReactElement {
  return (
    <Text {...props} style={[styles.icon, { color, fontSize: size }, style]}>
      {String.fromCodePoint(glyphs[name] ?? glyphs['help-box'])}
    </Text>
  );
}

export default MaterialDesignIcons;

const styles = StyleSheet.create({
  icon: { fontFamily: 'MaterialDesignIcons', fontWeight: 'normal', userSelect: 'none' },
});
