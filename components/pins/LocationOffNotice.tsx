import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/phone/useServices';
import { PIN_FAILURES } from '@/lib/map/pinWords';

/** Explains the buttons that a form lacks while location is denied, and advises only what can work. */
export function LocationOffNotice(): ReactNode {
  const { location, MapCanvas } = useServices();
  const advice = location.isNeededForLookup
    ? `This phone cannot look up an address without it.${MapCanvas ? ' You can still place the pin.' : ''}`
    : `You can still look up the address${MapCanvas ? ' or place the pin' : ''}.`;
  return (
    <Notice
      tone="warning"
      title={PIN_FAILURES.denied}
      message={advice}
      actions={[{ label: 'Open Settings', onPress: location.openSettings }]}
    />
  );
}
