import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextBox } from '@/components/ui/TextBox';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';

export function SearchBox({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactNode {
  return (
    <View style={styles.frame}>
      <TextBox
        aria-label="Search territories"
        placeholder="Name, number or street"
        enterKeyHint="search"
        autoCorrect={false}
        isChrome
        value={query}
        onChangeText={onChange}
        style={[styles.box, query !== '' && styles.clearable]}
      />
      <View style={styles.icon}>
        <Icon glyph="search" size={18} color="quiet" />
      </View>
      {query !== '' && (
        <View style={styles.clear}>
          <IconButton glyph="close" label="Clear search" color="quiet" onPress={() => onChange('')} />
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
