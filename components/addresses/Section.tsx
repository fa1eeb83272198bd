import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { InView } from '@/components/ui/InView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

/** A titled card of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <SectionTitle>{title}</SectionTitle>
      <Card variant="rows">{children}</Card>
    </Column>
  );
}

export function SectionRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" style={styles.row}>
      {children}
    </Column>
  );
}

/** Why importing was refused, beside what needs putting right. Each refusal scrolls to it. */
export function Refused({ reason, refusals }: { reason: string | undefined; refusals: number }): ReactNode {
  return (
    reason !== undefined && (
      <InView cue={refusals}>
        <Text role="alert" size="small" color="danger">
          {reason}
        </Text>
      </InView>
    )
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } });
