import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { useIsSplit } from '@/hooks/layout/useIsSplit';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { goBack, goBackTo } from '@/hooks/navigation/go';
import type { Street } from '@/lib/records/types';

import { StreetPane } from './StreetPane';

/** A street on its own. If turning the screen makes room, it moves beside its territory's streets. */
export function StreetScreen({ street, resumeAtId }: { street: Street; resumeAtId?: string }): ReactNode {
  const { id, territoryId } = street;
  const width = useSafeWidth();
  const isSplit = useIsSplit();
  const [wasSplit] = useState(isSplit);
  const hasGainedRoom = useIsFocused() && isSplit && !wasSplit;

  useEffect(() => {
    if (hasGainedRoom) goBackTo('/territory/[id]', { id: territoryId, streetId: id });
  }, [hasGainedRoom, id, territoryId]);

  return (
    <Screen>
      <StreetPane street={street} width={width} resumeAtId={resumeAtId} onLeave={goBack} />
    </Screen>
  );
}
