const FILE_LINK = /^(file|content):/i;

/** A file opened from another app arrives as a link, but names no route. The file service hands it on. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!FILE_LINK.test(path)) return path;
  return initial ? '/' : null;
}
