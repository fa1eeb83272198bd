import { isSameData } from '@/lib/basics/isSameData';
import type { Action } from '@/lib/changes/changeSet';
import { campaignOf, recalledWalk, rememberedWalks, type WalkScope } from '@/lib/doors/walkMemory';
import type { Walk } from '@/lib/records/walk';

import { changeSettings } from './settings';

/** The settings are written whole, so they must stay small. */
const MAX_REMEMBERED_WALKS = 200;

/** Writes nothing if nothing changes, or if the street has gone meanwhile. */
export function rememberWalk({ id, streetId }: WalkScope, change: Partial<Walk>): Action {
  return (records, context) => {
    if (!records.get('streets', streetId)) return {};
    const before = recalledWalk(records, { id, streetId });
    const after = { ...before, ...change };
    if (isSameData(after, before)) return {};
    const others = rememberedWalks(records).filter((walk) => walk.id !== id);
    const latest = { ...after, id, campaign: campaignOf(records, streetId) };
    const walks = [latest, ...others].slice(0, MAX_REMEMBERED_WALKS);
    return changeSettings({ walks })(records, context);
  };
}
