import { useEffect, useMemo, useRef, useState } from 'react';

import { cleanText } from '@shelftally/data/codes/cleanText';
import { normalizeCode } from '@shelftally/data/codes/normalizeCode';
import type { MatchedItem } from '@shelftally/data/item-master/catalog';
import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import {
  extractScannedQuery,
  searchMasterItems,
} from '@shelftally/data/item-master/searchMasterItems';

import { selectSettings } from '@app/features/settings/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { selectCatalog } from '../selectors';

export const SEARCH_DEBOUNCE_MS = 250;

export interface ItemSearch {
  /** The field's text, which is ahead of `query` during a burst of keys. */
  text: string;
  query: string;
  /** Null when `query` is blank. */
  matches: MatchedItem[] | null;
  changeText: (text: string) => void;
  submitText: () => void;
  /** Searches at once. A code that matches an item shows only that item. */
  replaceQuery: (text: string) => void;
}

export function useItemSearch(): ItemSearch {
  const catalog = useAppSelector(selectCatalog);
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
    const item = findMasterItem(catalog, code);
    if (!item) return searchMasterItems(catalog, query);
    return isScan ? [item] : searchMasterItems(catalog, code);
  }, [catalog, expandUpcE, isScan, query]);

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
      catalog,
      query,
      latestTextRef.current,
    );
    changeText(nextQuery);
    setRequest({ query: nextQuery, isScan: false });
  }

  return { text, query, matches, changeText, submitText, replaceQuery };
}
