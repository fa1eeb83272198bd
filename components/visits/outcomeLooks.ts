import type { IconTileProps } from '@/components/ui/IconTile';
import type { Outcome } from '@/lib/records/types';

export const OUTCOME_LOOKS: Record<Outcome, IconTileProps> = {
  conversation: { glyph: 'conversation', tone: 'success' },
  literature_left: { glyph: 'literature', tone: 'success' },
  not_at_home: { glyph: 'notAtHome', tone: 'warning' },
  not_interested: { glyph: 'notInterested', tone: 'neutral' },
  do_not_call: { glyph: 'doNotCall', tone: 'danger' },
};
