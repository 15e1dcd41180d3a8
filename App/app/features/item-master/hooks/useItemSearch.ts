import { useEffect, useMemo, useRef, useState } from 'react';

import { cleanText } from '@shelftally/data/codes/cleanText';
import { normalizeCode } from '@shelftally/data/codes/normalizeCode';
import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import {
  extractScannedQuery,
  searchMasterItems,
} from '@shelftally/data/item-master/searchMasterItems';
import type { MasterItem } from '@shelftally/data/schema';

import { selectSettings } from '@app/features/settings/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { selectMasterIndex } from '../selectors';

export const SEARCH_DEBOUNCE_MS = 250;

export interface ItemSearch {
  /** The field's text, which is ahead of `query` during a burst of keys. */
  text: string;
  query: string;
  /** Null when `query` is blank. */
  matches: MasterItem[] | null;
  changeText: (text: string) => void;
  submitText: () => void;
  /** Searches at once. A code that matches an item shows only that item. */
  replaceQuery: (text: string) => void;
}

export function useItemSearch(): ItemSearch {
  const masterIndex = useAppSelector(selectMasterIndex);
  const expandUpcE = useAppSelector(state => selectSettings(state).expandUpcE);
  const [text, setText] = useState('');
  const [{ query, isScan }, setRequest] = useState({
    query: '',
    isScan: false,
  });
  // A scanner's last key and its Enter can both precede one render.
  const latestTextRef = useRef('');

  useEffect(() => {
    if (text === query) return undefined;
    const timer = setTimeout(
      () => setRequest({ query: text, isScan: false }),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [query, text]);

  const matches = useMemo(() => {
    if (query.trim() === '') return null;
    const code = normalizeCode(query, { expandUpcE });
    const item = findMasterItem(masterIndex, code);
    if (!item) return searchMasterItems(masterIndex, query);
    return isScan ? [item] : searchMasterItems(masterIndex, code);
  }, [masterIndex, expandUpcE, isScan, query]);

  function changeText(nextText: string): void {
    latestTextRef.current = nextText;
    setText(nextText);
  }

  function replaceQuery(line: string): void {
    const nextQuery = cleanText(line);
    changeText(nextQuery);
    setRequest({ query: nextQuery, isScan: true });
  }

  function submitText(): void {
    if (latestTextRef.current === query) return;
    const nextQuery = extractScannedQuery(
      masterIndex,
      query,
      latestTextRef.current,
    );
    changeText(nextQuery);
    setRequest({ query: nextQuery, isScan: false });
  }

  return { text, query, matches, changeText, submitText, replaceQuery };
}
