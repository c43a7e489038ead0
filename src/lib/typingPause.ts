/** How long typing must pause before a search runs. */
export const TYPING_PAUSE_MS = 150;
