import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { useRepository } from '@/hooks/records/useRepository';
import { openHit } from '@/hooks/search/openHit';
import { describeHit } from '@/lib/search/describeHit';
import type { Marked } from '@/lib/search/excerpt';
import type { Section } from '@/lib/search/search';
import { themedStyles } from '@/lib/theme/themedStyles';

export interface HitRowProps {
  found: Section['found'][number];
  isNote: boolean;
  onOpenPerson?: (id: string) => void;
}

export function HitRow({ found, isNote, onOpenPerson }: HitRowProps): ReactNode {
  const styles = useStyles();
  const { records } = useRepository();
  const now = useToday();
  const { hit } = found;
  // Results that lie beneath another screen can outlive their records.
  if (records.get(hit.collection, hit.record.id) !== hit.record) return null;

  const { title, detail, state, excerpts } = describeHit(records, found, { isNote, now });
  const show = (text: Marked): ReactNode =>
    text.map((piece, index) =>
      index % 2 === 0 ? (
        piece
      ) : (
        <Span key={index} style={styles.match}>
          {piece}
        </Span>
      ),
    );

  return (
    <Touchable testID="result" onPress={() => openHit(records, hit, onOpenPerson)} style={styles.row}>
      <Row spread wrap gap="xs">
        <Text weight="semibold">{show(title)}</Text>
        {state && <Badge label={state} tone={state === 'Do not call' ? 'danger' : 'neutral'} />}
      </Row>
      {excerpts.map(({ text }, index) => (
        <Text key={index} size="small" color="secondary">
          {show(text)}
        </Text>
      ))}
      <Text size="caption" color="quiet">
        {[...new Set(excerpts.map(({ label }) => `${label} · `))]}
        {show(detail)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  row: { gap: 2, paddingVertical: SPACE.md },
  match: { fontFamily: FONTS.semibold, color: tones.brand.text, backgroundColor: tones.brand.fill },
}));
