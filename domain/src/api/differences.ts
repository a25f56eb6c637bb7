/** The fields that an edit changed. */
export const differences = <Fields extends object>(next: Fields, base: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(next).filter(([name, value]) => value !== Reflect.get(base, name)),
  ) as Partial<Fields>;
