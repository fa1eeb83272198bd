import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { LongText } from '@/components/ui/LongText';
import { Toggle } from '@/components/ui/Toggle';
import { useRepository } from '@/hooks/records/useRepository';
import { useShare } from '@/hooks/sharing/useShare';
import { doorsMessage, notAtHomeMessage, returnVisitMessage } from '@/lib/exchange/export/messages';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

import { PreviewBox } from './PreviewBox';

function MessagePreview({ text }: { text: string }): ReactNode {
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
  const { records } = useRepository();
  const [withCalls, setWithCalls] = useState(false);
  return (
    <>
      <Toggle
        label="Include call notes"
        detail="Each call on this person, with its notes"
        isOn={withCalls}
        onChange={setWithCalls}
      />
      <MessagePreview text={returnVisitMessage(records, id, { withCalls })} />
    </>
  );
}

function NotAtHomeMessage({ territoryId, streetId }: { territoryId: string; streetId?: string }): ReactNode {
  return <MessagePreview text={notAtHomeMessage(useRepository().records, territoryId, streetId)} />;
}

function DoorsMessage({ houseIds }: { houseIds: readonly string[] }): ReactNode {
  return <MessagePreview text={doorsMessage(useRepository().records, houseIds)} />;
}

export function openDoorsMessage(houseIds: readonly string[]): void {
  openSheet({ title: 'Share addresses', content: <DoorsMessage houseIds={houseIds} /> });
}

export function openReturnVisitMessage(id: string): void {
  openSheet({ title: 'Share return visit', content: <ReturnVisitMessage id={id} /> });
}

export function openNotAtHomeMessage(territoryId: string, streetId?: string): void {
  openSheet({
    title: 'Share not-at-homes',
    content: <NotAtHomeMessage territoryId={territoryId} streetId={streetId} />,
  });
}
