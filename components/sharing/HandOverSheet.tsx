import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { LongText } from '@/components/ui/LongText';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useRepository } from '@/hooks/records/useRepository';
import { useHandOver } from '@/hooks/sharing/useHandOver';
import { returnVisitMessage } from '@/lib/exchange/export/messages';
import { openSheet } from '@/lib/stores/overlay.store';

import { PreviewBox } from './PreviewBox';

function HandOverSheet({ id }: { id: string }): ReactNode {
  const { records } = useRepository();
  const [withCalls, setWithCalls] = useState(false);
  const handOver = useHandOver(id);
  return (
    <>
      <Text size="small" color="secondary">
        A Doorbook file with this person’s details, address and any pin. It holds nothing about anyone else.
      </Text>
      <Toggle
        label="Include calls"
        detail="Each call on this person, with its notes"
        isOn={withCalls}
        onChange={setWithCalls}
      />
      <PreviewBox>
        <LongText text={returnVisitMessage(records, id, { withCalls })} />
      </PreviewBox>
      <Button glyph="share" label="Share" onPress={() => handOver({ withCalls })} />
    </>
  );
}

export function openHandOverSheet(id: string): void {
  openSheet({ title: 'Hand over', content: <HandOverSheet id={id} /> });
}
