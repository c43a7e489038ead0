import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export interface KeyboardLayoutProps {
  children: ReactNode;
  footer: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

// Room for the hint or error under the focused field.
const BELOW_FIELD = 32;

/** Keeps the focused field and the footer above the keyboard. */
export function KeyboardLayout({
  children,
  footer,
  contentStyle,
}: KeyboardLayoutProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + BELOW_FIELD}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

/** Holds a dialog in the part of the screen that the keyboard leaves free. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {/* A dialog is placed absolutely, and would ignore its own parent's padding. */}
      <View pointerEvents="box-none" style={styles.free}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ free: { flex: 1 } });
