import type { ReactNode } from 'react';
import { View } from 'react-native';

import { readable } from '@/components/layout/readable';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { goTo } from '@/hooks/navigation/go';
import { FIELDS } from '@/lib/records/fields/table';
import type { Street } from '@/lib/records/types';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';
import { themedStyles } from '@/lib/theme/themedStyles';

/** Shows the note only when tapped, since a householder can see the list. */
export function StreetNote({ street: { id, notes } }: { street: Street }): ReactNode {
  const styles = useStyles();
  if (!notes) return null;

  const title = FIELDS.streets.notes.label;
  const edit = (): void => {
    closeSheet();
    goTo('/street/[id]/edit', { id, focus: 'notes' });
  };
  const content = (
    <>
      <Text>{notes}</Text>
      <Button variant="outlined" label="Edit note" onPress={edit} />
    </>
  );
  return (
    <View style={styles.band}>
      <Touchable onPress={() => openSheet({ title, content })} style={[readable, styles.link]}>
        <Icon glyph="note" size={18} color="brand" />
        <Text size="small" weight="semibold" color="brand" style={styles.label}>
          {title}
        </Text>
        <Icon glyph="next" color="brand" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.tint },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
}));
