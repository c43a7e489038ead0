import { useState, type ReactElement } from 'react';
import { IconButton } from './IconButton';
import { Picker, type PickerProps } from './Picker';

/** Chooses a list's order on a phone, where there are no headings to press. */
export function OrderButton<T>(picker: PickerProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find(option => option.value === picker.value);
  return (
    <>
      <IconButton
        icon="sort"
        label={chosen ? `${picker.label}: ${chosen.label}` : picker.label}
        onPress={() => setOpen(true)}
      />
      {open && <Picker {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}
