import OTPInputView from '@twotalltotems/react-native-otp-input';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { asciiDigits } from '../../lib/domain/digits';
import { colors, size, typeScale } from '../../lib/theme';
import { Labelled, type LabelledProps } from './Labelled';

export function CodeBox({
  onChange,
  ...labels
}: LabelledProps & { onChange(code: string): void }): ReactElement {
  return (
    <Labelled {...labels}>
      <View role="group" aria-label={labels.label}>
        <OTPInputView
          placeholderCharacter="·"
          pinCount={6}
          autoFocusOnLoad
          onCodeChanged={code => onChange(asciiDigits(code))}
          style={styles.boxes}
          codeInputFieldStyle={styles.box}
          codeInputHighlightStyle={styles.focused}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  boxes: { height: size.mainButton, width: '100%', maxWidth: 360 },
  box: {
    width: size.target,
    height: size.mainButton,
    fontSize: typeScale.title.fontSize,
    color: colors.ink,
    borderColor: colors.outline,
    borderRadius: size.corner,
  },
  focused: { borderColor: colors.cobalt, borderWidth: 2 },
});
