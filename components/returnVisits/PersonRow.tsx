import { memo, type ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { openPerson } from '@/hooks/returnVisits/open';
import { themedStyles } from '@/lib/theme/themedStyles';

import { PersonSummary, type PersonSummaryProps } from './PersonSummary';

interface PersonRowProps extends PersonSummaryProps {
  isChosen?: boolean;
  onOpen?: (id: string) => void;
}

/** For a card that lists several people. */
export const PersonRow = memo(function PersonRow({
  isChosen,
  onOpen = openPerson,
  ...summary
}: PersonRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onOpen(summary.person.id)} style={[styles.row, isChosen && styles.chosen]}>
      <PersonSummary {...summary} />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    marginHorizontal: -SPACE.sm,
    marginVertical: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.tint },
}));
