import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesk } from '../lib/desk';
import { colors, space } from '../lib/theme';
import { Text } from './Text';

interface Props {
  children: ReactNode;
}

/** Things below one another, clear of the screen's edges. */
export function Block({ children, tight }: Props & { tight?: boolean }): ReactElement {
  return <View style={tight ? styles.tight : styles.block}>{children}</View>;
}

/** Things beside one another, wrapping when the text is large. */
export function Inline({ children }: Props): ReactElement {
  return <View style={styles.inline}>{children}</View>;
}

/** A list's search and filters. At a desk they share a line. */
export function Toolbar({ children }: Props): ReactElement {
  return <View style={[styles.toolbar, useIsDesk() && styles.inline]}>{children}</View>;
}

/** Holds the main button at the bottom of a screen. */
export function Footer({ children }: Props): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

export function Heading({ children }: Props): ReactElement {
  return (
    <Text role="heading" variant="label" color={colors.cobalt} style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  block: { padding: space.l, gap: space.m },
  tight: { padding: space.xs, gap: space.xs },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
  },
  toolbar: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    gap: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  footer: {
    padding: space.m,
    gap: space.s,
    backgroundColor: colors.white,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  heading: { paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: colors.wash },
});
