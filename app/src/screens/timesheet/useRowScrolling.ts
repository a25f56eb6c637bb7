import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

interface RowScrolling<Row> {
  scrollTo(id: string): void;
  listProps: { ref: RefObject<FlatList<Row> | null> } & Pick<FlatListProps<Row>, 'onScrollToIndexFailed'>;
}

/** Brings a row of a windowed list into view, also one that has not been drawn yet. */
export function useRowScrolling<Row extends { id: string }>(rows: readonly Row[]): RowScrolling<Row> {
  const ref = useRef<FlatList<Row>>(null);
  const [target, setTarget] = useState<{ id: string }>();
  const index = target ? rows.findIndex(({ id }) => id === target.id) : -1;

  useEffect(() => {
    if (index < 0) return undefined;
    const timer = setTimeout(() => {
      setTarget(undefined);
      ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }, 60);
    return () => clearTimeout(timer);
  }, [target, index]);

  return {
    scrollTo: (id) => setTarget({ id }),
    listProps: {
      ref,
      // Rows are measured as they come near, so go as far as is known and try again.
      onScrollToIndexFailed(failure) {
        ref.current?.scrollToOffset({ offset: failure.averageItemLength * failure.index, animated: false });
        setTarget({ id: rows[failure.index]?.id ?? '' });
      },
    },
  };
}
