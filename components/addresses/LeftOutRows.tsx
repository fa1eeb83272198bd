import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShowMore } from '@/components/layout/ShowMore';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, type ToneName } from '@/constants/theme';
import { causesOf } from '@/lib/addresses/previewWords';
import type { LeftOut } from '@/lib/addresses/reading';
import { shortened } from '@/lib/format/shortened';
import { counted } from '@/lib/format/words';
import { openSheet } from '@/lib/stores/overlay.store';
import { useLook } from '@/lib/theme/useLook';

import { SectionRow } from './Section';

const SHOWN_AT_FIRST = 20;

interface LeftOutProps {
  rows: readonly LeftOut[];
  noun: 'Row' | 'Line';
}

export function LeftOutRows({ rows, noun, tone }: LeftOutProps & { tone?: ToneName }): ReactNode {
  return (
    <View>
      <ShowMore isRuled={!tone} items={rows} atFirst={SHOWN_AT_FIRST} noun={[noun.toLowerCase()]}>
        {({ at, sheet, text, cause }) => (
          <SectionRow>
            <Column>
              <Text size="small" weight="medium" tone={tone}>
                {shortened(text)}
              </Text>
              <Text size="caption" color="quiet" tone={tone}>
                {[sheet, `${noun} ${at}`, cause].filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </SectionRow>
        )}
      </ShowMore>
    </View>
  );
}

export function UnplacedDoNotCalls({ rows, noun }: LeftOutProps): ReactNode {
  const backgroundColor = useLook().colors.tones.danger.fill;
  if (rows.length === 0) return null;
  return (
    <Column style={[styles.box, { backgroundColor }]}>
      <Row>
        <Icon glyph="doNotCall" tone="danger" />
        <Text role="alert" size="small" weight="bold" tone="danger">
          {counted(rows.length, 'do-not-call')} could not be placed
        </Text>
      </Row>
      <LeftOutRows rows={rows} noun={noun} tone="danger" />
      <Text size="caption" tone="danger">
        {noun === 'Line' ? 'Write it above as “DNC 7 Oak Rd”, or mark' : 'Mark'} the house yourself after
        importing.
      </Text>
    </Column>
  );
}

export function LeftOutNotice({ rows }: Pick<LeftOutProps, 'rows'>): ReactNode {
  const backgroundColor = useLook().colors.tones.warning.fill;
  const title = `${counted(rows.length, 'row')} left out`;
  const open = (): void => {
    openSheet({ title, content: <LeftOutRows rows={rows} noun="Row" /> });
  };
  return (
    rows.length > 0 && (
      <Touchable onPress={open} style={[styles.box, { backgroundColor }]}>
        <Row>
          <Icon glyph="warning" tone="warning" />
          <Column fill>
            <Text size="small" tone="warning">
              <Text size="small" weight="bold" tone="warning">
                {title}.
              </Text>{' '}
              {causesOf(rows)}
            </Text>
          </Column>
          <Icon glyph="next" tone="warning" />
        </Row>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({ box: { padding: SPACE.md, borderRadius: RADIUS.control } });
