import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { KeyboardLayoutProps } from './keyboard';

export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';

/** The browser makes room for its keyboard by itself. */
export function KeyboardLayout({
  children,
  footer,
  contentStyle,
}: KeyboardLayoutProps): ReactElement {
  return (
    <>
      <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
      {footer}
    </>
  );
}
