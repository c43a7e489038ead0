import { createContext, useContext } from 'react';

export const DeskContext = createContext(false);

/** True for the owner in a wide window, where the screens lay out for a mouse and a keyboard. */
export function useIsDesk(): boolean {
  return useContext(DeskContext);
}
