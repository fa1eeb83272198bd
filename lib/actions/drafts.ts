import type { Action } from '@/lib/changes/changeSet';
import type { Records } from '@/lib/records/records';
import type { Draft } from '@/lib/records/types';

export type DraftKey = Pick<Draft, 'ownerId' | 'form'>;

export function findDraft(records: Records, { ownerId, form }: DraftKey): Draft | undefined {
  return records.childrenOf('drafts', ownerId).find((draft) => draft.form === form);
}

export function discardDrafts(ids: readonly string[]): Action {
  return () => ({ remove: { drafts: ids } });
}

/** Keeps what has been typed in a form. With no values, or an owner since deleted, it drops the draft. */
export function keepDraft(key: DraftKey, values: Draft['values'], base?: Draft['base']): Action {
  return (records, { now, newId }) => {
    const id = findDraft(records, key)?.id ?? newId();
    if (Object.keys(values).length === 0 || records.get('deleted', key.ownerId))
      return { remove: { drafts: [id] }, isMidEdit: true };
    return { put: { drafts: [{ id, ownerId: key.ownerId, form: key.form, values, base, savedAt: now }] } };
  };
}
