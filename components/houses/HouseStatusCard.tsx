import type { ReactNode } from 'react';

import { StatusChip } from '@/components/doors/StatusChip';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { clearDoNotCall, setDoNotCall } from '@/lib/actions/doNotCall';
import { houseSummary } from '@/lib/doors/status';
import { formatDate } from '@/lib/format/dates';
import { loggedMessage } from '@/lib/format/words';
import type { House } from '@/lib/records/types';
import { confirm, openSheet } from '@/lib/stores/overlay.store';

import { FlagDateSheet } from './FlagDateSheet';

export function HouseStatusCard({ house, address }: { house: House; address: string }): ReactNode {
  const { id, doNotCall, doNotCallSince } = house;
  const summary = useRecords((records) => houseSummary(records, id));
  const { beforeSetting } = useFlagQuestions();
  const save = useSave();

  const setFlag = async (): Promise<void> => {
    const choices = await beforeSetting(id);
    if (choices)
      await save(setDoNotCall(id, choices), {
        subject: address,
        done: loggedMessage(address, 'do_not_call'),
      });
  };
  const clearFlag = async (): Promise<void> => {
    const message = `${address} will be called on again like any other house.`;
    if (
      await confirm({ title: 'Clear do not call?', message, label: 'Clear do not call', destructive: true })
    ) {
      await save(clearDoNotCall(id), { subject: address, done: `${address}: flag cleared` });
    }
  };

  return (
    <Card variant="rows">
      <Row spread wrap>
        <StatusChip summary={summary} />
        <Toggle label="Do not call" isOn={doNotCall} onChange={doNotCall ? clearFlag : setFlag} />
      </Row>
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
