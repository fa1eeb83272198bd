import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE, type ToneName } from '@/constants/theme';
import { useServices } from '@/hooks/phone/useServices';
import type { PositionStatus } from '@/hooks/pins/useMyPosition';
import { PIN_FAILURES } from '@/lib/map/pinWords';
import { useLook } from '@/lib/theme/useLook';

interface MapNoteProps {
  text: string;
  tone?: ToneName;
  action?: ButtonProps;
}

/** A strip above the map, so that it can never cover a pin. */
export function MapNote({ text, tone = 'warning', action }: MapNoteProps): ReactNode {
  const backgroundColor = useLook().colors.tones[tone].fill;
  return (
    <Row style={[styles.strip, { backgroundColor }]}>
      <Text size="small" weight="medium" tone={tone} isChrome>
        {text}
      </Text>
      {action && <Button variant="quiet" isChrome {...action} />}
    </Row>
  );
}

export function PositionNote({ status }: { status: PositionStatus | undefined }): ReactNode {
  const { location } = useServices();
  if (!status) return null;
  if (status === 'looking') return <MapNote tone="brand" text="Finding where you are…" />;
  const action = status === 'denied' ? { label: 'Open Settings', onPress: location.openSettings } : undefined;
  return <MapNote text={PIN_FAILURES[status]} action={action} />;
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
