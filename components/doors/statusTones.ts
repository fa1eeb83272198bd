import type { ToneName } from '@/constants/theme';
import type { HouseStatus } from '@/lib/records/types';

export const STATUS_TONES: Record<HouseStatus, ToneName> = {
  unvisited: 'neutral',
  not_at_home: 'warning',
  contacted: 'success',
  return_visit: 'brand',
  do_not_call: 'danger',
};
