/** Works each text out once. A list repeats the same few streets and statuses thousands of times. */
export function remembering<T>(workOut: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    if (!known.has(text)) known.set(text, workOut(text));
    return known.get(text) as T;
  };
}
