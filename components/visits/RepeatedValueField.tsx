import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldLabel } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { folded } from '@/lib/basics/text';
import type { TextRule } from '@/lib/records/fields/field';
import { useLook } from '@/lib/theme/useLook';

const MOST_CHIPS = 6;
// At normal text size.
const LABEL_WIDTH = 66;
const BOX_WIDTH = 104;
const ONE_LINE_FROM = 320;

interface RepeatedValueFieldProps {
  rule: TextRule;
  /** Shown until there are recent values to say what the field is for. */
  example: string;
  /** The latest first. */
  recent: readonly string[];
  value: string;
  onChange: (value: string) => void;
}

/** A short text with its recent values as chips. Typing narrows them, and the box takes the room they leave. */
export function RepeatedValueField({
  rule,
  example,
  recent,
  value,
  onChange,
}: RepeatedValueFieldProps): ReactNode {
  const { fontScale } = useLook();
  const fitsOneLine = useSafeWidth() / fontScale >= ONE_LINE_FROM;
  const typed = folded(value.trim());
  const isPicked = recent.includes(value);
  const offered = isPicked ? [] : recent.filter((each) => folded(each).includes(typed)).slice(0, MOST_CHIPS);

  const box = (
    <TextField
      rule={rule}
      hidesLabel={fitsOneLine}
      placeholder={recent.length > 0 ? 'Optional' : example}
      value={value}
      onChange={onChange}
    />
  );
  const chips = offered.length > 0 && (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {offered.map((each) => (
        <Chip
          key={each}
          label={each}
          accessibilityHint={`Fills in ${rule.label}`}
          onPress={() => onChange(each)}
        />
      ))}
    </ScrollView>
  );
  const clear = isPicked && (
    <IconButton glyph="close" label={`Clear ${rule.label}`} color="quiet" onPress={() => onChange('')} />
  );

  if (!fitsOneLine)
    return (
      <Column>
        <Row style={styles.underLabel}>
          <Column fill>{box}</Column>
          {clear}
        </Row>
        {chips}
      </Column>
    );
  return (
    <Row style={styles.line}>
      <Row style={[styles.label, { minWidth: LABEL_WIDTH * fontScale }]}>
        <FieldLabel>{rule.label}</FieldLabel>
      </Row>
      <Column style={[chips ? styles.besideChips : styles.alone, { minWidth: BOX_WIDTH * fontScale }]}>
        {box}
      </Column>
      {chips}
      {clear}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  underLabel: { alignItems: 'flex-end' },
  label: { minHeight: TOUCH_TARGET },
  besideChips: { width: '30%' },
  alone: { flex: 1 },
  // It runs to the screen's edge, where a cut chip shows that there are more.
  scroller: { flexGrow: 0, flexShrink: 1, marginRight: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingRight: SPACE.lg },
});
