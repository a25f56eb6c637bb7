/** The fields that an edit changed. */
export const differences = <Fields extends object>(next: Fields, base: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(next).filter(([name, value]) => value !== Reflect.get(base, name)),
  ) as Partial<Fields>;

/** Two edits of one record: mine where I changed it, else theirs. */
export const mergeEdits = <Fields extends object>(before: Fields, theirs: Fields, mine: Fields): Fields => ({
  ...theirs,
  ...differences(mine, before),
});
