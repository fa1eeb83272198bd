import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { readable } from '@/components/layout/readable';
import { ShowMore } from '@/components/layout/ShowMore';
import { ReturnVisitCard } from '@/components/returnVisits/ReturnVisitCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/theme';
import type { ReturnVisit } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';

const CARDS_AT_FIRST = 12;
const SIDE_WIDTH = 360;

/** Everyone at the chosen pin. It takes room from the map, and so covers none of it. */
export function PinCards({
  people,
  isBeside,
}: {
  people: readonly ReturnVisit[];
  isBeside: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      testID="pin-cards"
      style={[styles.panel, isBeside ? styles.beside : styles.below]}
      contentContainerStyle={[readable, styles.cards]}
    >
      {people.length > 1 && <SectionTitle>{`${people.length} people here`}</SectionTitle>}
      <ShowMore items={people} atFirst={CARDS_AT_FIRST} noun={['person', 'people']}>
        {(person) => <ReturnVisitCard person={person} />}
      </ShowMore>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { flexGrow: 0, flexShrink: 0, borderColor: colors.border },
  below: { maxHeight: '50%', borderTopWidth: 1 },
  beside: { width: SIDE_WIDTH, borderLeftWidth: 1 },
  cards: { gap: SPACE.sm, paddingVertical: SPACE.md },
}));
