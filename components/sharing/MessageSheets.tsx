import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { LongText } from '@/components/ui/LongText';
import { Toggle } from '@/components/ui/Toggle';
import { useRepository } from '@/hooks/records/useRepository';
import { useShare } from '@/hooks/sharing/useShare';
import { doorsMessage, notAtHomeMessage, returnVisitMessage } from '@/lib/exchange/export/messages';
import type { Records } from '@/lib/records/records';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

import { PreviewBox } from './PreviewBox';

function MessagePreview({ write }: { write: (records: Records) => string }): ReactNode {
  const text = write(useRepository().records);
  const { shareText } = useShare();
  return (
    <>
      <PreviewBox>
        <LongText text={text} />
      </PreviewBox>
      <Button glyph="share" label="Share" onPress={async () => (await shareText(text)) && closeSheet()} />
    </>
  );
}

function ReturnVisitMessage({ id }: { id: string }): ReactNode {
  const [withCalls, setWithCalls] = useState(false);
  return (
    <>
      <Toggle
        label="Include call notes"
        detail="Each call on this person, with its notes"
        isOn={withCalls}
        onChange={setWithCalls}
      />
      <MessagePreview write={(records) => returnVisitMessage(records, id, { withCalls })} />
    </>
  );
}

export function openDoorsMessage(houseIds: readonly string[]): void {
  openSheet({
    title: 'Share addresses',
    content: <MessagePreview write={(records) => doorsMessage(records, houseIds)} />,
  });
}

export function openReturnVisitMessage(id: string): void {
  openSheet({ title: 'Share return visit', content: <ReturnVisitMessage id={id} /> });
}

export function openNotAtHomeMessage(territoryId: string, streetId?: string): void {
  openSheet({
    title: 'Share not-at-homes',
    content: <MessagePreview write={(records) => notAtHomeMessage(records, territoryId, streetId)} />,
  });
}
