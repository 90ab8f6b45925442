import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** What was typed, as of the last pause. */
export function useSettledText(typed: string): string {
  const [text, setText] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setText(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return text;
}
