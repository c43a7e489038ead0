import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { DialogFocusProps } from './DialogFocus';

const UNSEEN: CSSProperties = { position: 'absolute', outline: 'none' };

/** Brings the focus into a dialog, keeps it from the screen behind, and closes on Escape. */
export function DialogFocus({ onClose }: DialogFocusProps): ReactElement {
  const start = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    const screen = document.querySelector('main') as HTMLElement;
    screen.inert = true;
    start.current?.focus();
    return () => {
      screen.inert = false;
      opener?.focus({ preventScroll: true });
    };
  }, []);
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): unknown => key === 'Escape' && onClose();
    // In the capture phase, because a text input keeps its keys to itself.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onClose]);
  return <div ref={start} tabIndex={-1} style={UNSEEN} />;
}
