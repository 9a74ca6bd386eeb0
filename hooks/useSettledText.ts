import { useEffect, useState } from 'react';

const TYPING_PAUSE = 250;

/** The trimmed text as it was when typing last paused. Emptying it takes effect at once. */
export function useSettledText(text = ''): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled.trim();
}
