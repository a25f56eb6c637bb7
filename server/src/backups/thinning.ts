/** How many periods keep their newest backup. A period is a name's first characters: the instant, day, month or year. */
const periods = [
  { characters: Infinity, count: 5 },
  { characters: 'YYYY-MM-DD'.length, count: 14 },
  { characters: 'YYYY-MM'.length, count: 12 },
  { characters: 'YYYY'.length, count: Infinity },
];

/** Counts only periods that have a backup, so a long pause or a wrong clock never deletes them all. */
function surplusOf(names: readonly string[]): string[] {
  const oldestFirst = names.toSorted();
  const kept = periods.flatMap(({ characters, count }) =>
    [...new Map(oldestFirst.map((name) => [name.slice(0, characters), name])).values()].slice(-count),
  );
  return oldestFirst.filter((name) => !kept.includes(name));
}

/** Names after the one just made come from a wrong clock, then or now. They take none of the others' places. */
export const backupsToDelete = (names: readonly string[], justMade: string): string[] => [
  ...surplusOf(names.filter((name) => name <= justMade)),
  ...surplusOf(names.filter((name) => name > justMade)),
];
