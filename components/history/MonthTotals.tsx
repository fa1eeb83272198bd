import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_CHROME_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { formatMonthInFull } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/words';
import type { HistoryMonth } from '@/lib/history/tally';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

const FIGURES = [
  ['doors', 'door', 'doors'],
  ['conversations', 'conversation', 'conversations'],
  ['calls', 'call', 'calls'],
  ['studiedWith', 'person studied with', 'people studied with'],
] as const;

export function MonthTotals({ month, isFirst }: { month: HistoryMonth; isFirst: boolean }): ReactNode {
  const styles = useStyles();
  const width = useLook().fontScale > MAX_CHROME_SCALE ? '100%' : '47%';
  return (
    <Column gap="md" testID="month" style={[styles.card, !isFirst && styles.later]}>
      <Text role="heading" size="heading" weight="semibold" tone="brand">
        {formatMonthInFull(month.month)}
      </Text>
      {month.days.length === 0 ? (
        <Text size="small" color="secondary">
          Nothing yet this month. The doors and calls that you log will add up here.
        </Text>
      ) : (
        <Row wrap style={styles.figures}>
          {FIGURES.map(([name, one, many]) => (
            <Column key={name} accessible style={{ width }}>
              <Text size="title" weight="bold">
                {formatCount(month[name])}{' '}
              </Text>
              <Text size="small" color="secondary">
                {month[name] === 1 ? one : many}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginBottom: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint,
  },
  later: { marginTop: SPACE.xl },
  figures: { alignItems: 'flex-start', rowGap: SPACE.md },
}));
