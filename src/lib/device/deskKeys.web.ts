import type { DeskKeys } from './deskKeys';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
const STOPS = '[role=searchbox], [role=row][tabindex]';

function step(from: HTMLElement, by: number): void {
  const stops = Array.from(document.querySelectorAll<HTMLElement>(STOPS)).filter(
    stop => !stop.closest('[inert]'),
  );
  const next = stops[stops.indexOf(from) + by];
  next?.focus({ preventScroll: true });
  next?.scrollIntoView({ block: 'nearest' });
}

export const deskKeys: DeskKeys = {
  listen: onFind => {
    const onKey = (event: KeyboardEvent): void => {
      const { key, repeat, ctrlKey, metaKey, altKey } = event;
      const target = event.target as HTMLElement;
      const by = STEPS[key];
      const isInDialog = document.querySelector('main')?.inert;
      if (key === 'Enter' && repeat) {
        // A key held down must not open the payment and save it too.
        event.stopPropagation();
      } else if (ctrlKey || metaKey || altKey) {
        return;
      } else if (key === '/' && !target.matches('input, textarea') && !isInDialog) {
        onFind();
      } else if (by && target.matches(STOPS)) {
        step(target, by);
      } else if (key === ' ' && target.matches('[role=row], [role=checkbox]')) {
        (target.querySelector<HTMLElement>('[role=checkbox]') ?? target).click();
      } else {
        return;
      }
      event.preventDefault();
    };
    // In the capture phase, because a text input keeps its keys to itself.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  },
  // Not at once: the dialog that opened the form still holds the focus.
  focusFirstField: within =>
    queueMicrotask(() =>
      (within as unknown as HTMLElement | null)?.querySelector('input')?.focus(),
    ),
};
