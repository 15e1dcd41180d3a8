import { useEffect, useState } from 'react';

import { cleanText } from '@shelftally/data/codes/cleanText';
import { normalizeCode } from '@shelftally/data/codes/normalizeCode';
import type { MasterIndex } from '@shelftally/data/item-master/masterIndex';
import {
  listItemsForCode,
  searchMasterItems,
} from '@shelftally/data/item-master/searchMasterItems';
import type { MasterItem } from '@shelftally/data/schema';

import { selectSettings } from '@app/features/settings/selectors';
import { runInBatches } from '@app/jobs/runInBatches';
import { useAppSelector } from '@app/redux/hooks';

import { selectMasterIndex } from '../selectors';

export const SEARCH_DEBOUNCE_MS = 250;

interface SearchResult {
  query: string;
  matches: MasterItem[];
  /** False while `matches` holds only the first ones. */
  isComplete: boolean;
}

export interface ItemSearch {
  /** The field's text, which is ahead of `result` during a burst of keys. */
  text: string;
  /** Null when the query is blank. */
  result: SearchResult | null;
  changeText: (text: string) => void;
  /** Searches at once. A code that matches an item shows only that item. */
  replaceQuery: (text: string) => void;
}

export function useItemSearch(): ItemSearch {
  const masterIndex = useAppSelector(selectMasterIndex);
  const expandUpcE = useAppSelector(state => selectSettings(state).expandUpcE);
  const [{ text, isScan }, setInput] = useState({ text: '', isScan: false });
  const [result, setResult] = useState<SearchResult | null>(null);

  useEffect(() => {
    const query = cleanText(text);
    if (query === '') {
      setResult(null);
      return undefined;
    }
    const code = normalizeCode(query, { expandUpcE });
    const codeMatches = listItemsForCode(masterIndex, code);
    if (isScan && codeMatches.length > 0) {
      setResult({ query, matches: codeMatches, isComplete: true });
      return undefined;
    }

    const controller = new AbortController();
    const timer = setTimeout(
      () =>
        void runSearch(
          masterIndex,
          codeMatches.length > 0 ? code : query,
          controller.signal,
          setResult,
        ),
      isScan ? 0 : SEARCH_DEBOUNCE_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [masterIndex, expandUpcE, isScan, text]);

  return {
    text,
    result,
    changeText: nextText => setInput({ text: nextText, isScan: false }),
    replaceQuery: line => setInput({ text: cleanText(line), isScan: true }),
  };
}

/** Reports the first matches and then all of them, since every report costs a render. */
async function runSearch(
  masterIndex: MasterIndex,
  query: string,
  signal: AbortSignal,
  onResult: (result: SearchResult) => void,
): Promise<void> {
  const matches: MasterItem[] = [];
  let hasReported = false;
  await runInBatches(searchMasterItems(masterIndex, query, matches), {
    signal,
    onProgress: () => {
      if (hasReported || matches.length === 0) return;
      hasReported = true;
      onResult({ query, matches: [...matches], isComplete: false });
    },
  });
  if (!signal.aborted) onResult({ query, matches, isComplete: true });
}
