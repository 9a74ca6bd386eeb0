import { useEffect, useState } from 'react';

const DEBOUNCE_MILLISECONDS = 250;

/** Returns `text` trimmed and debounced. An empty `text` is not debounced. */
export function useDebouncedText(text = ''): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), text ? DEBOUNCE_MILLISECONDS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return text ? debouncedText.trim() : '';
}
