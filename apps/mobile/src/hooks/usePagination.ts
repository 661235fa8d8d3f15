import chunk from 'lodash/chunk';
import { useState } from 'react';

const PAGE_SIZE = 10;

/** A full car carrier's load fits on one page. */
const MAX_SINGLE_PAGE_SIZE = 12;

export interface Pagination {
  /** The inclusive index range of each page. */
  ranges: { firstIndex: number; lastIndex: number }[];
  pageIndex: number;
  showPage: (pageIndex: number) => void;
}

/**
 * Limits how many of `items` are mounted at once.
 *
 * @param focusedIndex The page of this item opens at first, and whenever it changes. -1 for none.
 */
export function usePagination<Item>(items: Item[], focusedIndex = -1) {
  const pageSize = items.length > MAX_SINGLE_PAGE_SIZE ? PAGE_SIZE : MAX_SINGLE_PAGE_SIZE;
  const [visibleIndex, setVisibleIndex] = useState(Math.max(focusedIndex, 0));
  const [previousFocusedIndex, setPreviousFocusedIndex] = useState(focusedIndex);

  if (focusedIndex !== previousFocusedIndex) {
    setPreviousFocusedIndex(focusedIndex);
    if (focusedIndex >= 0) setVisibleIndex(focusedIndex);
  }

  const pages = chunk([...items.entries()], pageSize);
  const pageIndex = Math.min(Math.floor(visibleIndex / pageSize), pages.length - 1);
  const pagination: Pagination = {
    ranges: pages.map((page, index) => ({
      firstIndex: index * pageSize,
      lastIndex: index * pageSize + page.length - 1,
    })),
    pageIndex,
    showPage: (index) => setVisibleIndex(index * pageSize),
  };

  return { pagination, pageEntries: pages[pageIndex] ?? [] };
}
