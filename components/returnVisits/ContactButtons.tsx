import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useServices } from '@/hooks/phone/useServices';
import { useMapsApp } from '@/hooks/pins/useMapsApp';
import type { ReturnVisit } from '@/lib/records/types';
import { diallable } from '@/lib/returnVisits/phoneNumber';
import { tell } from '@/lib/stores/overlay.store';

/** Each hands another of the phone's apps a number or a place, and nothing else. */
export function ContactButtons({ person }: { person: ReturnVisit }): ReactNode {
  const { openLink } = useServices();
  const openMaps = useMapsApp(person);
  const number = diallable(person.phone ?? '');
  if (!number && !openMaps) return null;

  const open = (scheme: string, lacking: string): Promise<void> =>
    openLink(`${scheme}:${number}`).catch(() => tell(lacking, `Their number is ${person.phone}.`));
  return (
    <Row wrap>
      {number !== undefined && (
        <>
          <Button
            variant="tinted"
            grow
            glyph="phone"
            label="Call"
            onPress={() => open('tel', 'The call was not started')}
          />
          <Button
            variant="tinted"
            grow
            glyph="message"
            label="Message"
            onPress={() => open('sms', 'No app for messages')}
          />
        </>
      )}
      {openMaps && <Button variant="tinted" grow glyph="directions" label="Maps" onPress={openMaps} />}
    </Row>
  );
}
