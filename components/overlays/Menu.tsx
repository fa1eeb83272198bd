import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

/** `false` leaves an item out. */
export type MenuItems = readonly (ListRowProps | false)[];

/** Rows for a sheet. Choosing one closes the sheet. */
export function Menu({ items }: { items: MenuItems }): ReactNode {
  const choose = (item: ListRowProps): void => {
    closeSheet();
    item.onPress();
  };
  return (
    <View>
      {items.map((item, index) => item && <ListRow key={index} {...item} onPress={() => choose(item)} />)}
    </View>
  );
}

export function MenuButton({
  label,
  title,
  items,
}: {
  label: string;
  title: string;
  items: MenuItems;
}): ReactNode {
  return (
    <IconButton
      glyph="more"
      label={label}
      onPress={() => openSheet({ title, content: <Menu items={items} /> })}
    />
  );
}
