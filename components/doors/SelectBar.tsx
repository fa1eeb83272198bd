import type { ReactNode } from 'react';

import { AndroidBack } from '@/components/layout/AndroidBack';
import { BottomBar } from '@/components/layout/BottomBar';
import { readable } from '@/components/layout/readable';
import { openDoorsMessage } from '@/components/sharing/MessageSheets';
import { Chip } from '@/components/ui/Chip';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, type ColorName } from '@/constants/theme';
import { useSelectedDoors } from '@/hooks/doors/useSelectedDoors';
import type { Selection } from '@/hooks/doors/useSelection';
import { LETTER_SENT } from '@/lib/actions/doors';
import { counted, formatCount } from '@/lib/format/words';
import { openSheet } from '@/lib/stores/overlay.store';
import { themedStyles } from '@/lib/theme/themedStyles';

import { SharedVisitSheet } from './SharedVisitSheet';

/** Each button's share of the width, so that large text breaks no word. */
const longestWord = (label: string): number => Math.max(...label.split(' ').map(({ length }) => length));

export function SelectBar({ selection }: { selection: Selection }): ReactNode {
  const { houses, hasAll, span, toggle, toggleAll, end } = selection;
  const styles = useStyles();
  const { campaignStartedAt, log, remove } = useSelectedDoors(selection);
  const chooseOutcome = (): void =>
    openSheet({
      title: `Log ${counted(houses.length, 'door')}`,
      content: <SharedVisitSheet campaignStartedAt={campaignStartedAt} onLog={log} />,
    });

  const action = (label: string, glyph: Glyph, color: ColorName, onPress: () => unknown): ReactNode => (
    <Touchable
      disabled={houses.length === 0}
      onPress={onPress}
      style={[styles.action, { flex: longestWord(label) }]}
    >
      <Icon glyph={glyph} color={color} />
      <Text centered size="caption" weight="semibold" color={color} isChrome>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <BottomBar>
      <AndroidBack onBack={end} />
      <Column style={[readable, styles.bar]}>
        <Row spread wrap style={styles.choosing}>
          <Text size="small" weight="semibold" aria-live="polite" isChrome>
            {formatCount(houses.length)} selected
          </Text>
          <Row gap="xs">
            {span.length > houses.length && (
              <Chip isChrome label="All between" onPress={() => toggle(span)} />
            )}
            <Chip isChrome label={hasAll ? 'None' : 'All shown'} onPress={toggleAll} />
          </Row>
        </Row>
        <Row gap="xs" style={styles.actions}>
          {action('Log outcome', 'check', 'text', chooseOutcome)}
          {action('Letter sent', 'letter', 'text', () => log(LETTER_SENT))}
          {action('Share addresses', 'share', 'text', () => openDoorsMessage(houses.map(({ id }) => id)))}
          {action('Delete', 'delete', 'danger', remove)}
        </Row>
      </Column>
    </BottomBar>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.sm, gap: SPACE.xs },
  choosing: { rowGap: 0 },
  actions: { alignItems: 'stretch' },
  action: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tones.neutral.fill,
  },
}));
