import type { Change } from '@/lib/changes/changeSet';
import type { Deletion } from '@/lib/records/types';
import type { KeyValueStore } from '@/lib/services/keyValue';

import { parsed, readTexts } from './readStore';

/**
 * The unread parts that no launch can read, and that name what these changes forget.
 * Any other is cleared of the household by the merge, at the launch that reads it again.
 */
export async function garbledPartsToForget(
  store: KeyValueStore,
  unread: readonly string[],
  changes: readonly Change[],
): Promise<string[]> {
  const ids = changes.flatMap(({ id, after }) => {
    const { forgotten, forgottenAt } = { ...after } as Partial<Deletion>;
    return forgotten || forgottenAt ? id : [];
  });
  const entries = ids.length > 0 ? await readTexts(store, unread) : [];
  return entries.flatMap(([key, text]) =>
    text && !Array.isArray(parsed(text)) && ids.some((id) => text.includes(`"${id}"`)) ? key : [],
  );
}
