/** Returns the defined fields of `next` that differ from `current`'s. */
export function getChangedFields<Fields extends object>(
  current: Fields,
  next: Partial<Fields>,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([name, value]) =>
        value !== undefined && value !== current[name as keyof Fields],
    ),
  ) as Partial<Fields>;
}
