/** The reverse of `joinTitle`: "North 4, No. 12". */
export function splitTitle(title: string): { name: string; number?: string } {
  const [, name = title, number] = /^(.+), No\. (.+)$/i.exec(title) ?? [];
  return { name, number };
}
