import {useEffect, useRef} from 'react';
import type {FlatList} from 'react-native';

/** Keeps the previous row in view. */
const VIEW_OFFSET = 96;

/** Returns `FlatList` props that scroll to `row` on mounting, and whenever `rowCount` changes. */
export function useScrollToRow<Row>(row: Row | undefined, rowCount: number) {
  const listRef = useRef<FlatList<Row>>(null);
  const isScrollPending = useRef(true);

  useEffect(() => {
    isScrollPending.current = true;
  }, [rowCount]);

  function scrollToRow() {
    const item = isScrollPending.current ? row : undefined;
    isScrollPending.current = false;
    if (item) {
      listRef.current?.scrollToItem({item, viewOffset: VIEW_OFFSET, animated: false});
    }
  }

  return {
    ref: listRef,
    // The rows can report their layout after the content does.
    onContentSizeChange: () => requestAnimationFrame(scrollToRow),
    // Scrolling towards an unrendered row mounts more rows, which changes the content size again.
    onScrollToIndexFailed({index, averageItemLength}: {index: number; averageItemLength: number}) {
      isScrollPending.current = true;
      listRef.current?.scrollToOffset({offset: index * averageItemLength, animated: false});
    },
  };
}
