import type { IconTileProps } from '@/components/ui/IconTile';
import type { Outcome, Visit } from '@/lib/records/types';

const OUTCOME_LOOKS: Record<Outcome, IconTileProps> = {
  conversation: { glyph: 'conversation', tone: 'success' },
  literature_left: { glyph: 'literature', tone: 'success' },
  not_at_home: { glyph: 'notAtHome', tone: 'warning' },
  not_interested: { glyph: 'notInterested', tone: 'neutral' },
  do_not_call: { glyph: 'doNotCall', tone: 'danger' },
};

export function outcomeLook({ outcome, byLetter }: Pick<Visit, 'outcome' | 'byLetter'>): IconTileProps {
  return byLetter ? { ...OUTCOME_LOOKS[outcome], glyph: 'letter' } : OUTCOME_LOOKS[outcome];
}
