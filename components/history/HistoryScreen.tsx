import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CardSlice } from '@/components/ui/CardSlice';
import { useHistory } from '@/hooks/history/useHistory';

import { DayRow } from './DayRow';
import { MonthTotals } from './MonthTotals';
import { VisitRow } from './VisitRow';

export function HistoryScreen(): ReactNode {
  const { rows, showEarlier, toggleDay } = useHistory();
  const isOutsideCard = (index: number): boolean => (rows[index]?.kind ?? 'month') === 'month';
  return (
    <Screen>
      <TopBar title="History" subtitle="Your own visits, day by day" />
      <PageList
        isJoined
        items={rows}
        getItemType={({ kind }) => kind}
        onEndReached={showEarlier}
        renderItem={(row, index) =>
          row.kind === 'month' ? (
            <MonthTotals month={row.month} isFirst={index === 0} />
          ) : (
            <CardSlice isFirst={isOutsideCard(index - 1)} isLast={isOutsideCard(index + 1)}>
              {row.kind === 'day' ? (
                <DayRow day={row.day} isOpen={row.isOpen} onPress={() => toggleDay(row.day.day)} />
              ) : (
                <VisitRow visit={row.visit} />
              )}
            </CardSlice>
          )
        }
      />
    </Screen>
  );
}
