import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';

export function Tick({ isOn }: { isOn: boolean }): ReactNode {
  return <Icon glyph={isOn ? 'ticked' : 'unticked'} size={26} color={isOn ? 'brand' : 'quiet'} />;
}
