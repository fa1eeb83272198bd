/** For work that depends on one list or record alone, such as sorting it. */
export function cachedByIdentity<Input extends object, T>(compute: (input: Input) => T): (input: Input) => T {
  const results = new WeakMap<Input, T>();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input) as T;
  };
}
