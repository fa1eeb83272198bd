import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useImport } from '@/hooks/importing/useImport';
import { goTo } from '@/hooks/navigation/go';
import { themedStyles } from '@/lib/theme/themedStyles';

/** Home on a phone with no territories: the name, and the three ways in. `children` go at the foot. */
export function Welcome({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { pickFile } = useImport();
  const marginTop = useSafeAreaInsets().top;

  return (
    <Screen>
      <ScrollView tabIndex={0} style={{ marginTop }} contentContainerStyle={styles.page}>
        <Column gap="sm">
          <View style={styles.mark}>
            <Icon glyph="answered" size={42} color="onBrand" />
          </View>
          <Text role="heading" size="display" weight="bold" isChrome>
            Doorbook
          </Text>
          <Text color="secondary">Your house-to-house records. They stay on this phone.</Text>
        </Column>
        <Column gap="md">
          <Text role="heading" size="heading" weight="semibold">
            No territories yet
          </Text>
          <Button glyph="add" label="Create territory" onPress={() => goTo('/territory/new')} />
          <Button variant="tinted" glyph="paste" label="Paste addresses" onPress={() => goTo('/paste')} />
          <Button variant="tinted" glyph="import" label="Import" onPress={pickFile} />
          <Text centered size="caption" color="quiet">
            A spreadsheet, a partner’s file or your backup
          </Text>
        </Column>
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACE.xl,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
  },
  mark: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.brandFill,
  },
}));
