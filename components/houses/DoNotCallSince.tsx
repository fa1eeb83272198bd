import type { ReactNode } from 'react';

import { NoticeButton } from '@/components/ui/NoticeButton';
import { formatDate } from '@/lib/format/dates';
import type { House } from '@/lib/records/types';
import { openSheet } from '@/lib/stores/overlay.store';

import { FlagDateSheet } from './FlagDateSheet';

export function DoNotCallSince({ house, address }: { house: House; address: string }): ReactNode {
  const since = house.doNotCallSince ? formatDate(house.doNotCallSince) : 'an unknown date';
  return (
    <NoticeButton
      tone="danger"
      glyph="doNotCall"
      title={`Do not call since ${since}`}
      onPress={() =>
        openSheet({ title: address, content: <FlagDateSheet house={house} address={address} /> })
      }
    />
  );
}
