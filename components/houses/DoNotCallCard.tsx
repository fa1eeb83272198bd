import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useDoNotCallSwitch } from '@/hooks/places/useDoNotCallSwitch';
import { formatDate } from '@/lib/format/dates';
import type { House } from '@/lib/records/types';
import { openSheet } from '@/lib/stores/overlay.store';

import { FlagDateSheet } from './FlagDateSheet';

export function DoNotCallCard({ house, address }: { house: House; address: string }): ReactNode {
  const { doNotCall, doNotCallSince } = house;
  const flip = useDoNotCallSwitch(house, address);

  return (
    <Card variant="rows">
      <Toggle label="Do not call" isOn={doNotCall} onChange={flip} />
      {doNotCall && (
        <Touchable
          onPress={() =>
            openSheet({ title: address, content: <FlagDateSheet house={house} address={address} /> })
          }
        >
          <Row spread>
            <Text size="small" weight="medium" color="danger">
              Do not call since {doNotCallSince ? formatDate(doNotCallSince) : 'an unknown date'}
            </Text>
            <Icon glyph="edit" size={18} color="quiet" />
          </Row>
        </Touchable>
      )}
    </Card>
  );
}
