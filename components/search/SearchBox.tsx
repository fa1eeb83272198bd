import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextBox } from '@/components/ui/TextBox';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useChromeWidth } from '@/hooks/layout/useChromeWidth';
import { useSearchWarmUp } from '@/hooks/search/useSearch';

const WIDTH_FOR_FULL_HINT = 340;

interface SearchBoxProps {
  label?: string;
  query: string;
  onChange: (query: string) => void;
  /** Given, the box was opened by a button: it takes the focus, and its cross puts it away. */
  onClose?: () => void;
}

export function SearchBox({
  label = 'Search territories',
  query,
  onChange,
  onClose,
}: SearchBoxProps): ReactNode {
  useSearchWarmUp();
  const isNarrow = useChromeWidth() < WIDTH_FOR_FULL_HINT;
  const hasCross = query !== '' || onClose !== undefined;
  const clear = (): void => {
    onChange('');
    onClose?.();
  };
  return (
    <View style={styles.frame}>
      <TextBox
        aria-label={label}
        placeholder={isNarrow ? 'Place, person or note' : 'Territory, address, person or note'}
        enterKeyHint="search"
        autoCorrect={false}
        autoFocus={onClose !== undefined}
        isChrome
        value={query}
        onChangeText={onChange}
        style={[styles.box, hasCross && styles.clearable]}
      />
      <View style={styles.icon}>
        <Icon glyph="search" size={18} color="quiet" />
      </View>
      {hasCross && (
        <View style={styles.clear}>
          <IconButton
            glyph="close"
            label={onClose ? 'Close search' : 'Clear search'}
            color="quiet"
            onPress={clear}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', marginBottom: SPACE.sm },
  box: { paddingLeft: 40, paddingRight: SPACE.xs },
  clearable: { paddingRight: TOUCH_TARGET },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
