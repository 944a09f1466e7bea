import {useState} from 'react';

export interface CursorPagination {
  /** Undefined on the first page. */
  cursor: string | undefined;
  pageNumber: number;
  showNextPage: (nextCursor: string) => void;
  showPreviousPage: () => void;
}

/** Tracks the pages visited in a list. A change of `resetKey` returns to the first page. */
export function useCursorPagination(resetKey = ''): CursorPagination {
  const [state, setState] = useState({resetKey, cursors: [] as string[]});
  const cursors = state.resetKey === resetKey ? state.cursors : [];
  if (state.resetKey !== resetKey) {
    setState({resetKey, cursors});
  }

  return {
    cursor: cursors.at(-1),
    pageNumber: cursors.length + 1,
    showNextPage: nextCursor => setState({resetKey, cursors: [...cursors, nextCursor]}),
    showPreviousPage: () => setState({resetKey, cursors: cursors.slice(0, -1)}),
  };
}
