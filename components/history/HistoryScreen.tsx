import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CardSlice } from '@/components/ui/CardSlice';
import { useHistory } from '@/hooks/history/useHistory';

import { DayRow } from './DayRow';
import { MonthTotals } from './MonthTotals';

export function HistoryScreen(): ReactNode {
  const { rows, showEarlier } = useHistory();
  return (
    <Screen>
      <TopBar title="History" subtitle="Your own visits, day by day" />
      <PageList
        isJoined
        items={rows}
        getItemType={({ day }) => (day ? 'day' : 'month')}
        onEndReached={showEarlier}
        renderItem={({ month, day }, index) =>
          day ? (
            <CardSlice isFirst={day === month.days[0]} isLast={day === month.days.at(-1)}>
              <DayRow day={day} />
            </CardSlice>
          ) : (
            <MonthTotals month={month} isFirst={index === 0} />
          )
        }
      />
    </Screen>
  );
}
