import type { Instant } from '@/lib/basics/instants';

export interface WalkingOrder {
  filter: 'all' | 'to_do' | 'not_at_home';
  side: 'both' | 'odd' | 'even';
  reversed: boolean;
}

/** How a street or a building was left. */
export interface Walk {
  order: WalkingOrder;
  /** The house at the top of a street's list, or the chosen door of a building. */
  placeId?: string;
  addsAsIWalk?: boolean;
}

export interface RememberedWalk extends Walk {
  /** The street's id, or that of the building's first door. */
  id: string;
  /** The start of the campaign in which the filter and the place were chosen. */
  campaign: Instant;
}

export interface WalkSettings {
  /** The latest first. */
  walks?: readonly RememberedWalk[];
  /** Release 1.0 remembered one street only. */
  lastWalk?: { streetId: string; order: WalkingOrder };
}
