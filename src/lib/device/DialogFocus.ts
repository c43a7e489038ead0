import { useEffect } from 'react';
import { Keyboard } from 'react-native';

export interface DialogFocusProps {
  onClose(): void;
}

/** Stands inside a dialog or sheet. The keyboard of the form behind would cover its buttons. */
export function DialogFocus(_props: DialogFocusProps): null {
  useEffect(() => Keyboard.dismiss(), []);
  return null;
}
