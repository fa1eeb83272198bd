import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShowMore } from '@/components/layout/ShowMore';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_SCALE, SPACE } from '@/constants/theme';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';
import { useLook } from '@/lib/theme/useLook';

const OPTIONS_AT_FIRST = 20;

interface Picker {
  /** Heads the sheet. */
  title: string;
  options: readonly (readonly [value: string, label: string | undefined])[];
  value: string | undefined;
  onPick: (value: string) => void;
}

function Options({ title, options, value, onPick }: Picker): ReactNode {
  const pick = (option: string): void => {
    closeSheet();
    onPick(option);
  };
  return (
    <View role="group" aria-label={title}>
      <ShowMore isRuled items={options} atFirst={OPTIONS_AT_FIRST} noun={['choice']}>
        {([option, label]) => (
          <Touchable role="radio" aria-checked={option === value} onPress={() => pick(option)}>
            <Row spread>
              <Text
                weight={option === value ? 'semibold' : 'regular'}
                color={option === value ? 'brand' : 'text'}
              >
                {label}
              </Text>
              {option === value && <Icon glyph="check" color="brand" />}
            </Row>
          </Touchable>
        )}
      </ShowMore>
    </View>
  );
}

interface PickerRowProps extends Picker {
  label: string;
  labelDetail?: string;
  shown: string;
  shownDetail?: string;
  isDanger?: boolean;
}

/** Says how something is read, and opens the other ways in a sheet. */
export function PickerRow({
  label,
  labelDetail,
  shown,
  shownDetail,
  isDanger,
  ...picker
}: PickerRowProps): ReactNode {
  const isLarge = useLook().fontScale > MAX_CHROME_SCALE;
  const open = (): void => {
    openSheet({ title: picker.title, content: <Options {...picker} /> });
  };
  const caption = (text: string | undefined): ReactNode =>
    text !== undefined && (
      <Text size="caption" color="quiet" numberOfLines={2}>
        {text}
      </Text>
    );
  return (
    <Touchable onPress={open} style={styles.row}>
      <Row fill wrap spread style={styles.words}>
        <Column style={styles.side}>
          <Text size="small" color="secondary">
            {label}
          </Text>
          {caption(labelDetail)}
        </Column>
        <Column style={isLarge ? styles.below : [styles.side, styles.shown]}>
          <Text size="small" weight="semibold" color={isDanger ? 'danger' : 'text'}>
            {shown}
          </Text>
          {caption(shownDetail)}
        </Column>
      </Row>
      <Icon glyph="down" color="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  words: { rowGap: 0 },
  side: { maxWidth: '100%' },
  below: { width: '100%' },
  shown: { flexGrow: 1, alignItems: 'flex-end' },
});
