import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

interface HeaderScroll<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  onListLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Scrolls an inverted list to its header when contentKey or a height changes. A header that is
 * taller than the list is shown from its top, where an answer has its main figure.
 */
export function useHeaderScroll<Item>(contentKey: string | undefined): HeaderScroll<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const [listHeight, setListHeight] = useState(Infinity);
  const [headerHeight, setHeaderHeight] = useState(0);
  const offset = Math.max(0, headerHeight - listHeight);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [offset, contentKey]);

  return {
    listRef,
    onListLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
  };
}
