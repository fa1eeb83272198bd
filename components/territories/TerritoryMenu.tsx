import type { ReactNode } from 'react';

import { MenuButton } from '@/components/overlays/Menu';
import { openNotAtHomeMessage } from '@/components/sharing/MessageSheets';
import { goHome, goTo } from '@/hooks/navigation/go';
import { useDeletePlace } from '@/hooks/places/useDeletePlace';
import { useSendTodaysDoors } from '@/hooks/sharing/useTodaysDoors';
import { useArchive } from '@/hooks/territories/useArchive';
import { useNewCampaign } from '@/hooks/territories/useNewCampaign';
import { isOtherCalls } from '@/lib/places/otherCalls';
import type { Territory } from '@/lib/records/types';

export function TerritoryMenu({ territory }: { territory: Territory }): ReactNode {
  const { id, name, archived } = territory;
  const isWorkable = !isOtherCalls(territory);
  const toggleArchived = useArchive(territory);
  const startNewCampaign = useNewCampaign();
  const sendTodaysDoors = useSendTodaysDoors(id);
  const remove = useDeletePlace();

  return (
    <MenuButton
      label="Territory options"
      title={name}
      items={[
        { glyph: 'edit', label: 'Edit territory', onPress: () => goTo('/territory/[id]/edit', { id }) },
        { glyph: 'order', label: 'Sort streets', onPress: () => goTo('/territory/[id]/order', { id }) },
        isWorkable && {
          glyph: 'share',
          label: 'Share not-at-homes',
          onPress: () => openNotAtHomeMessage(id),
        },
        isWorkable && { glyph: 'send', label: "Send today's doors", onPress: sendTodaysDoors },
        isWorkable && {
          glyph: 'campaign',
          label: 'Start a new campaign',
          onPress: () => startNewCampaign(id),
        },
        {
          glyph: archived ? 'restore' : 'archive',
          label: archived ? 'Restore' : 'Archive',
          onPress: toggleArchived,
        },
        {
          glyph: 'delete',
          tone: 'danger',
          label: 'Delete territory',
          onPress: () => remove('territories', id, name, goHome),
        },
      ]}
    />
  );
}
