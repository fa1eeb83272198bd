import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { useIsSplit } from '@/hooks/layout/useIsSplit';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { keepToastsRightOf } from '@/lib/stores/toast.store';
import { themedStyles } from '@/lib/theme/themedStyles';

import { AndroidBack } from './AndroidBack';

const LIST_WIDTH = 340;

interface SplitViewProps {
  list: ReactNode;
  /** Draws what is chosen, given its width. Absent while nothing is. */
  detail: ((width: number) => ReactNode) | undefined;
  placeholder: EmptyStateProps;
  /** Goes back to the list from a detail that has the screen to itself. */
  onClose: () => void;
}

/** A list with its chosen item beside it. Turned to one pane, the item stays open. */
export function SplitView({ list, detail, placeholder, onClose }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const width = useSafeWidth();
  const isSplit = useIsSplit();
  const isFocused = useIsFocused();
  useEffect(() => (isSplit && isFocused ? keepToastsRightOf(LIST_WIDTH) : undefined), [isSplit, isFocused]);

  return (
    <View style={styles.panes}>
      {(isSplit || !detail) && <View style={isSplit ? styles.sidebar : styles.whole}>{list}</View>}
      {detail && <View style={styles.whole}>{detail(isSplit ? width - LIST_WIDTH : width)}</View>}
      {isSplit && !detail && (
        <View style={styles.placeholder}>
          <EmptyState {...placeholder} />
        </View>
      )}
      {!isSplit && detail && <AndroidBack onBack={onClose} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  sidebar: { width: LIST_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  placeholder: { flex: 1, justifyContent: 'center', backgroundColor: colors.surface },
}));
