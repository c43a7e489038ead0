import type { View } from 'react-native';

/** Working without a mouse, which only a browser offers. */
export interface DeskKeys {
  /** Listens until the answer is called. `/` calls `onFind`, and the arrows move through a list. */
  listen(onFind: () => void): () => void;
  focusFirstField(within: View | null): void;
}

export const deskKeys: DeskKeys = {
  listen: () => () => undefined,
  focusFirstField: () => undefined,
};
