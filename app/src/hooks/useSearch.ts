import { matchesSearch, sortByName } from '@timesheet/domain/text/search';
import { useMemo, useState } from 'react';
import { useLocale } from './useLocale';

interface Search<Row> {
  search: string;
  setSearch(search: string): void;
  /** In the user's alphabet. */
  found: Row[];
}

/** Sorts and searches by `textOf`, which starts with the name. Define it outside the component. */
export function useSearch<Row>(rows: readonly Row[] | undefined, textOf: (row: Row) => string): Search<Row> {
  const { language } = useLocale();
  const [search, setSearch] = useState('');
  const sorted = useMemo(() => sortByName(rows ?? [], textOf, language), [rows, textOf, language]);
  const found = useMemo(
    () => (search ? sorted.filter((row) => matchesSearch(textOf(row), search)) : sorted),
    [sorted, textOf, search],
  );
  return { search, setSearch, found };
}

export const nameOf = (row: { name: string }): string => row.name;
