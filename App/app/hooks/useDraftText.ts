import { useRef, useState } from 'react';

interface DraftText {
  text: string;
  setText: (text: string) => void;
  /** Shows `savedText` again. An edited text is passed to `onCommit` and returned, once. */
  commitText: () => string | null;
}

/** Holds the text being typed into a field whose value is saved elsewhere. */
export function useDraftText(
  savedText: string,
  onCommit?: (text: string) => void,
): DraftText {
  const [draft, setDraft] = useState<string | null>(null);
  // A scanner's last key, its Enter and the blur can all precede one render.
  const latestDraftRef = useRef<string | null>(null);

  function setText(text: string | null): void {
    latestDraftRef.current = text;
    setDraft(text);
  }

  function commitText(): string | null {
    const text = latestDraftRef.current;
    setText(null);
    if (text !== null) onCommit?.(text);
    return text;
  }

  return { text: draft ?? savedText, setText, commitText };
}
