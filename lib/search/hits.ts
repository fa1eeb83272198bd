import type { TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

type Searched = TreeCollection | 'drafts';

/** A record that search has found. */
export type Hit = { [C in Searched]: { collection: C; record: RecordOf[C] } }[Searched];

/** Keeps the best few hits, so that a word found everywhere costs no sorting. Lower ranks come first. */
export class BestHits {
  private readonly kept: { hit: Hit; rank: number }[] = [];

  constructor(private readonly limit: number) {}

  get hits(): Hit[] {
    return this.kept.slice(0, this.limit).map(({ hit }) => hit);
  }

  get hasMore(): boolean {
    return this.kept.length > this.limit;
  }

  get bestRank(): number {
    return this.kept[0]?.rank ?? Infinity;
  }

  wouldKeep(rank: number): boolean {
    return rank < (this.kept[this.limit]?.rank ?? Infinity);
  }

  add(hit: Hit, rank: number): void {
    if (!this.wouldKeep(rank)) return;
    const firstWorse = this.kept.findIndex((other) => other.rank > rank);
    this.kept.splice(firstWorse < 0 ? this.kept.length : firstWorse, 0, { hit, rank });
    this.kept.splice(this.limit + 1);
  }
}
