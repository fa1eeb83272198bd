import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { useServices } from '@/hooks/phone/useServices';
import { useMapsApp } from '@/hooks/pins/useMapsApp';
import type { ReturnVisit } from '@/lib/records/types';
import { diallable } from '@/lib/returnVisits/phoneNumber';
import { tell } from '@/lib/stores/overlay.store';

const WIDTH_FOR_THREE_ICONS = 360;

/** Each hands another of the phone's apps a number or a place, and nothing else. */
export function ContactButtons({ person }: { person: ReturnVisit }): ReactNode {
  const { openLink } = useServices();
  const openMaps = useMapsApp(person);
  const number = diallable(person.phone ?? '');
  const isCrowded = useSafeWidth() < WIDTH_FOR_THREE_ICONS && number && openMaps;
  if (!number && !openMaps) return null;

  const open = (scheme: string, lacking: string): Promise<void> =>
    openLink(`${scheme}:${number}`).catch(() => tell(lacking, `Their number is ${person.phone}.`));
  // Each is as wide as its word, so that all three fit on one line.
  const button = (glyph: Glyph, label: string, onPress: () => unknown): ReactNode => (
    <View style={styles.share}>
      <Button variant="tinted" glyph={isCrowded ? undefined : glyph} label={label} onPress={onPress} />
    </View>
  );
  return (
    <Row wrap>
      {number !== undefined && button('phone', 'Call', () => open('tel', 'The call was not started'))}
      {number !== undefined && button('message', 'Message', () => open('sms', 'No app for messages'))}
      {openMaps && button('directions', 'Maps', openMaps)}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, maxWidth: '100%' } });
