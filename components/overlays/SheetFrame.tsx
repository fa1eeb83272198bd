import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { closeSheet, useOverlayStore, type Sheet } from '@/lib/stores/overlay.store';
import { themedStyles } from '@/lib/theme/themedStyles';

import { ModalLayer } from './ModalLayer';

const MAX_WIDTH = 560;
const SLIDE = { duration: 180 };

// The library's own handle and background announce themselves as sliders.
function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function Background({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

/** Holds no text fields: in a sheet they end up under the keyboard. */
export function SheetFrame({ sheet, isCovered }: { sheet: Sheet; isCovered: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_WIDTH) / 2);

  const dismiss = (): void => {
    if (useOverlayStore.getState().sheet !== sheet) return;
    closeSheet();
    sheet.onDismiss?.();
  };

  return (
    <ModalLayer
      title={sheet.title}
      onDismiss={dismiss}
      ignoresTapOutside={sheet.needsAnswer}
      aria-hidden={isCovered}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        enablePanDownToClose={!sheet.needsAnswer}
        // Otherwise turning iOS's date wheels would drag the sheet.
        enableContentPanningGesture={false}
        animationConfigs={SLIDE}
        topInset={insets.top + SPACE.xl}
        containerStyle={{ marginHorizontal }}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={dismiss}
      >
        <BottomSheetScrollView>
          <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
            <Row spread style={styles.title}>
              <Text role="heading" size="heading" weight="semibold" numberOfLines={3} isChrome>
                {sheet.title}
              </Text>
              <IconButton glyph="close" label="Close" color="quiet" onPress={dismiss} />
            </Row>
            {sheet.content}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

const useStyles = themedStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  background: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: SPACE.lg },
  title: { marginRight: -SPACE.md, marginBottom: -SPACE.sm },
}));
