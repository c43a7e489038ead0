import { useEffect, useMemo, useState } from 'react';
import { debounce } from 'ts-debounce';
import { TYPING_PAUSE_MS } from '../lib/typingPause';

/** `query` follows `text` once typing pauses. */
export function useSearch(): { text: string; query: string; setText(text: string): void } {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const settle = useMemo(() => debounce(setQuery, TYPING_PAUSE_MS), []);
  useEffect(() => () => settle.cancel(), [settle]);
  return {
    text,
    query,
    setText: typed => {
      setText(typed);
      // It rejects when the screen closes first.
      settle(typed.trim()).catch(() => undefined);
    },
  };
}
