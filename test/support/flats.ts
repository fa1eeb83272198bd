import type { House } from '@/lib/records/types';

/** A block on Elm Street, whose flats have the ids `f101`, `f102` and so on. */
export function flatsOf(number: string, floors: number, doors: number): House[] {
  return Array.from({ length: floors * doors }, (_, index) => {
    const unit = String((Math.floor(index / doors) + 1) * 100 + (index % doors) + 1);
    const createdAt = '2026-01-01T00:00:00.000Z';
    return { id: `f${unit}`, streetId: 'elm', number, unit, doNotCall: false, createdAt };
  });
}
